import type { Expense, ExpenseContent, ShareInput } from '../src/api/expenseSchemas.ts';
import type { Group, Person } from '../src/api/groupSchemas.ts';
import type { GroupData } from '../src/api/syncSchemas.ts';
import { buildExpense } from '../src/expenses/buildExpense.ts';
import { buildTransferContent, EXPENSE_CONTENT_DEFAULTS } from '../src/expenses/expenseContent.ts';
import { splitAmount } from '../src/expenses/splitAmount.ts';
import { buildGroup } from '../src/groups/buildGroup.ts';
import { buildPerson } from '../src/groups/buildPerson.ts';

const TEST_DATE = '2027-01-05';
const TEST_TIMESTAMP = '2027-01-05T12:00:00.000Z';

let lastCreationSequence = 0;

export interface TestContentOptions extends Partial<Omit<ExpenseContent, 'shares'>> {
  /** The single payer. Use `payers` for several. */
  paidBy?: string;
  /** People in an equal split. Use `splitMode` and `shares` for another mode. */
  splitBetween?: string[];
  shares?: ShareInput[];
}

/** By default, A pays 10.00 USD for A and B. */
export function createTestContent(options: TestContentOptions = {}): ExpenseContent {
  const {
    paidBy = 'A',
    splitBetween = ['A', 'B'],
    amountMinor = 1000,
    splitMode = 'equal',
    shares,
    ...overrides
  } = options;
  return {
    ...EXPENSE_CONTENT_DEFAULTS,
    kind: 'expense',
    description: 'Dinner',
    currency: 'USD',
    date: TEST_DATE,
    amountMinor,
    splitMode,
    payers: [{ personId: paidBy, amountMinor }],
    shares: splitAmount(
      amountMinor,
      splitMode,
      shares ?? splitBetween.map((personId) => ({ personId, value: 1 })),
    ),
    ...overrides,
  };
}

/** Each call takes the next `creationSequence`. */
export function createTestExpense(
  options: TestContentOptions & Partial<Omit<Expense, 'shares'>> = {},
): Expense {
  lastCreationSequence += 1;
  const content = createTestContent(options);
  const identity = {
    id: `expense-${lastCreationSequence}`,
    groupId: 'group',
    createdBy: 'A',
    createdAt: TEST_TIMESTAMP,
    creationSequence: lastCreationSequence,
  };
  return { ...buildExpense(identity, content), ...content };
}

export function createTestPayment(
  fromPersonId: string,
  toPersonId: string,
  amountMinor: number,
  overrides: Partial<Expense> = {},
): Expense {
  const content = buildTransferContent({
    kind: 'payment',
    fromPersonId,
    toPersonId,
    amountMinor,
    currency: 'USD',
    date: TEST_DATE,
  });
  return createTestExpense({ ...content, ...overrides });
}

export function createTestPerson(id: string, overrides: Partial<Person> = {}): Person {
  return {
    ...buildPerson('group', { id, name: id, contactId: id, userId: null, email: null }),
    ...overrides,
  };
}

/** By default, a group of the placeholders A, B and C with no expenses. */
export function createTestGroupData(
  overrides: Partial<Omit<GroupData, 'group'>> & { group?: Partial<Group> } = {},
): GroupData {
  const group = buildGroup(
    {
      id: 'group',
      name: 'Flat',
      type: 'home',
      defaultCurrency: 'USD',
      creatorId: 'A',
      isPrivatePair: false,
      people: [],
    },
    TEST_TIMESTAMP,
  );
  return {
    people: ['A', 'B', 'C'].map((id) => createTestPerson(id)),
    expenses: [],
    comments: [],
    series: [],
    ...overrides,
    group: { ...group, ...overrides.group },
  };
}
