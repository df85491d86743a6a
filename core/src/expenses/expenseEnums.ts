export const EXPENSE_KINDS = ['expense', 'iou', 'payment'] as const;
export type ExpenseKind = (typeof EXPENSE_KINDS)[number];

export const SPLIT_MODES = ['equal', 'exact', 'percent', 'shares'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export const RECURRENCES = ['none', 'weekly', 'fortnightly', 'monthly', 'yearly'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

export const PAYMENT_METHODS = ['cash', 'other', 'online'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** `recorded` is a payment that a member entered; the others belong to a hosted checkout. */
export const PAYMENT_STATUSES = ['recorded', 'pending', 'confirmed', 'failed'] as const;

export const CATEGORY_IDS = [
  'food',
  'groceries',
  'rent',
  'utilities',
  'transport',
  'travel',
  'entertainment',
  'gifts',
  'other',
] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];
