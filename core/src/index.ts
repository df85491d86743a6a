export { parseExpenseCsv } from './csv/parseExpenseCsv.ts';
export { splitAmount } from './expenses/splitAmount.ts';
export { parseAmount } from './money/parseAmount.ts';
export { getOccurrenceDate } from './recurrence/getOccurrenceDate.ts';
export { planRepayments } from './repayment/planRepayments.ts';
