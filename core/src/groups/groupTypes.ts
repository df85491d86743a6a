export const GROUP_TYPES = ['home', 'trip', 'couple', 'other'] as const;

export type GroupType = (typeof GROUP_TYPES)[number];
