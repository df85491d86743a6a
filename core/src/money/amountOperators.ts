export const AMOUNT_OPERATORS = [
  { name: 'plus', symbol: '+' },
  { name: 'minus', symbol: '−' },
  { name: 'multiply', symbol: '×' },
  { name: 'divide', symbol: '÷' },
] as const;

const OPERATOR = /[-+*/−×÷]/;
const TRAILING_OPERATOR = /[-+*/−×÷]\s*$/;

export function removeTrailingOperator(text: string): string {
  return text.replace(TRAILING_OPERATOR, '');
}

export function hasOperator(text: string): boolean {
  return OPERATOR.test(text);
}

/** Replaces an operator that already ends `text`. Text without an operand gets no operator. */
export function appendOperator(text: string, symbol: string): string {
  const operandText = removeTrailingOperator(text).trim();
  return operandText === '' ? '' : operandText + symbol;
}
