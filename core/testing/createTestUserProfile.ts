import type { User } from '../src/api/userSchemas.ts';

export function createTestUserProfile(overrides: Partial<User> = {}): User {
  return {
    id: 'user',
    email: 'ana@example.com',
    name: 'Ana',
    avatarUrl: null,
    defaultCurrency: 'USD',
    language: 'en',
    paymentDetails: '',
    notificationSettings: { expenses: true, payments: true, comments: true, groups: true },
    hasPassword: false,
    isPro: false,
    proExpiresAt: null,
    storageUsedBytes: 0,
    createdAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}
