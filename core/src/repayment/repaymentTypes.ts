/** A balance in one currency. A positive `balanceMinor` is a creditor. */
export interface PersonBalance {
  personId: string;
  balanceMinor: number;
}

export interface Transfer {
  fromPersonId: string;
  toPersonId: string;
  amountMinor: number;
}

export type TransferParties = Pick<Transfer, 'fromPersonId' | 'toPersonId'>;

export interface RepaymentPlan {
  transfers: Transfer[];
  /** True only when it is proved that no plan has fewer transfers. */
  isMinimal: boolean;
}

export interface CurrencyPlan extends RepaymentPlan {
  currency: string;
}
