import type { GroupSettings } from '@tallygrove/core/api/groupSchemas';
import type { CategoryId, Recurrence, SplitMode } from '@tallygrove/core/expenses/expenseEnums';

/** Member indexes: 0 is the Pro login, 1 is the free login, and the placeholders follow. */
export interface SampleExpense {
  daysAgo: number;
  description: string;
  categoryId: CategoryId;
  amountMinor: number;
  payerIndex: number;
  currency?: string;
  recurrence?: Recurrence;
  splitMode?: SplitMode;
  shareValues?: number[];
  notes?: string;
  /** Written by the free login. */
  comment?: string;
}

export interface SampleGroup extends GroupSettings {
  placeholderNames: string[];
  expenses: SampleExpense[];
}

// prettier-ignore
export const SAMPLE_FLAT: SampleGroup = {
  name: 'Linden Street flat', type: 'home', defaultCurrency: 'EUR', placeholderNames: ['Chloé Martin'],
  expenses: [
    { daysAgo: 140, description: 'Internet', categoryId: 'utilities', amountMinor: 3999, payerIndex: 1, recurrence: 'monthly' },
    { daysAgo: 118, description: 'Second-hand sofa', categoryId: 'other', amountMinor: 24000, payerIndex: 2 },
    { daysAgo: 96, description: 'Housewarming dinner', categoryId: 'food', amountMinor: 13460, payerIndex: 0 },
    { daysAgo: 68, description: 'Rent', categoryId: 'rent', amountMinor: 138000, payerIndex: 2, splitMode: 'percent', shareValues: [35, 35, 30] },
    { daysAgo: 52, description: 'Electricity', categoryId: 'utilities', amountMinor: 18640, payerIndex: 0 },
    { daysAgo: 38, description: 'Rent', categoryId: 'rent', amountMinor: 138000, payerIndex: 1, splitMode: 'percent', shareValues: [35, 35, 30] },
    { daysAgo: 24, description: 'Weekly groceries', categoryId: 'groceries', amountMinor: 9215, payerIndex: 1 },
    { daysAgo: 17, description: 'Heating', categoryId: 'utilities', amountMinor: 31200, payerIndex: 0 },
    { daysAgo: 7, description: 'Rent', categoryId: 'rent', amountMinor: 138000, payerIndex: 0, splitMode: 'percent', shareValues: [35, 35, 30] },
    { daysAgo: 3, description: 'Pizza night', categoryId: 'food', amountMinor: 4200, payerIndex: 1 },
    { daysAgo: 1, description: 'Weekly groceries', categoryId: 'groceries', amountMinor: 8734, payerIndex: 0, notes: 'Includes dish soap and bin bags.', comment: 'Thanks for getting the oat milk!' },
  ],
};

// prettier-ignore
export const SAMPLE_TRIP: SampleGroup = {
  name: 'Tokyo and Seoul', type: 'trip', defaultCurrency: 'EUR', placeholderNames: ['Dev Patel', 'Emre Yılmaz'],
  expenses: [
    { daysAgo: 45, description: 'Flights', categoryId: 'travel', amountMinor: 286000, payerIndex: 1 },
    { daysAgo: 16, description: 'Guesthouse in Asakusa', categoryId: 'travel', amountMinor: 96000, currency: 'JPY', payerIndex: 0 },
    { daysAgo: 15, description: 'Ramen', categoryId: 'food', amountMinor: 5200, currency: 'JPY', payerIndex: 2 },
    { daysAgo: 14, description: 'Metro passes', categoryId: 'transport', amountMinor: 6000, currency: 'JPY', payerIndex: 3 },
    { daysAgo: 13, description: 'Karaoke', categoryId: 'entertainment', amountMinor: 14000, currency: 'JPY', payerIndex: 1, splitMode: 'shares', shareValues: [2, 2, 2, 1] },
    { daysAgo: 11, description: 'Barbecue in Mapo', categoryId: 'food', amountMinor: 148000, currency: 'KRW', payerIndex: 3 },
    { daysAgo: 10, description: 'Airport train', categoryId: 'transport', amountMinor: 44000, currency: 'KRW', payerIndex: 2 },
  ],
};

// prettier-ignore
export const SAMPLE_COUPLE: SampleGroup = {
  name: 'Ana & Ben', type: 'couple', defaultCurrency: 'EUR', placeholderNames: [],
  expenses: [
    { daysAgo: 29, description: 'Anniversary dinner', categoryId: 'food', amountMinor: 11850, payerIndex: 0 },
    { daysAgo: 20, description: 'Present for Mum', categoryId: 'gifts', amountMinor: 4500, payerIndex: 1 },
    { daysAgo: 5, description: 'Cinema', categoryId: 'entertainment', amountMinor: 2600, payerIndex: 1 },
  ],
};
