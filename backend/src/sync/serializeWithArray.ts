/** Serializes the non-empty `fields` with one more array, whose items are already JSON text. */
export function serializeWithArray(fields: object, arrayKey: string, jsonItems: string[]): string {
  return `${JSON.stringify(fields).slice(0, -1)},"${arrayKey}":[${jsonItems.join(',')}]}`;
}
