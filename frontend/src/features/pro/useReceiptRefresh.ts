export function useReceiptRefresh(): void {}
