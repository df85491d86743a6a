export { splitAmount } from './expenses/splitAmount.ts';
export { parseAmount } from './money/parseAmount.ts';
export { getOccurrenceDate } from './recurrence/getOccurrenceDate.ts';
