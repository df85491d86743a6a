import type { TestGroup, TestUser } from '@tallygrove/dev/testing/testUser';

export const LARGE_BILL_DESCRIPTION = 'Villa with a private pool in Ubud for nine nights';

const PLACEHOLDER_NAMES = [
  'Maximiliane Freifrau von Hohenberg-Rothenstein',
  'Anak Agung Ngurah Bagus Wirawan',
  ...'Ben Chloé Dev Emeka Farah Gus Hana Ivo Jun Kofi Lena Mateo'.split(' '),
];

/** Creates 15 members, long names, two currencies and a 25,000,000 IDR bill, whose id it returns. */
export async function createLargeGroup(
  creator: TestUser,
): Promise<TestGroup & { expenseId: string }> {
  const group = await creator.createGroup({
    name: 'Bali wedding week with both families and friends',
    type: 'trip',
    defaultCurrency: 'IDR',
    placeholderNames: PLACEHOLDER_NAMES,
  });
  await creator.addExpense(group, {
    description: 'Airport transfers',
    categoryId: 'transport',
    amountMinor: 18_000,
  });
  const expenseId = await creator.addExpense(group, {
    description: LARGE_BILL_DESCRIPTION,
    categoryId: 'travel',
    currency: 'IDR',
    amountMinor: 2_500_000_000,
    paidBy: group.personIds[1],
  });
  return { ...group, expenseId };
}
