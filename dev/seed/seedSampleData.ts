import { createDueCopies } from '@tallygrove/backend/recurring/createDueCopies';
import { toCalendarDate } from '@tallygrove/core/dates/calendarDate';
import { buildTransferContent } from '@tallygrove/core/expenses/expenseContent';
import { subDays } from 'date-fns/subDays';
import { uuidv7 } from 'uuidv7';
import type { DevServer } from '../server/startDevServer.ts';
import { createTestControl } from '../testing/createTestControl.ts';
import type { TestAccountOptions } from '../testing/testControl.ts';
import { createTestUser, type TestGroup, type TestUser } from '../testing/testUser.ts';
import { SAMPLE_COUPLE, SAMPLE_FLAT, SAMPLE_TRIP, type SampleGroup } from './sampleGroups.ts';
import { seedFxRates } from './seedFxRates.ts';

export interface SampleData {
  /** Has Pro, and created every group. */
  ana: TestUser;
  ben: TestUser;
  flat: TestGroup;
  trip: TestGroup;
  couple: TestGroup;
}

function getPastDate(daysAgo: number): string {
  return toCalendarDate(subDays(new Date(), daysAgo));
}

async function seedGroup(
  ana: TestUser,
  ben: TestUser,
  { expenses, ...options }: SampleGroup,
): Promise<TestGroup> {
  const group = await ana.createGroup({ ...options, members: [ben] });
  for (const { daysAgo, payerIndex, shareValues, comment, ...content } of expenses) {
    const expenseId = await (payerIndex === 1 ? ben : ana).addExpense(group, {
      currency: options.defaultCurrency,
      date: getPastDate(daysAgo),
      paidBy: group.personIds[payerIndex],
      shares: group.personIds.map((personId, index) => ({
        personId,
        value: shareValues?.[index] ?? 1,
      })),
      ...content,
    });
    if (comment)
      await ben.mutate({
        type: 'createComment',
        id: uuidv7(),
        groupId: group.groupId,
        expenseId,
        text: comment,
      });
  }
  return group;
}

async function seedLoan(ana: TestUser): Promise<void> {
  const pair = await ana.createGroup({
    name: 'Farah Haddad',
    isPrivatePair: true,
    defaultCurrency: 'EUR',
    placeholderNames: ['Farah Haddad'],
  });
  const [anaId = '', farahId = ''] = pair.personIds;
  const currency = 'EUR';
  await ana.addExpense(
    pair,
    buildTransferContent({
      kind: 'iou',
      description: 'Bike repair',
      fromPersonId: anaId,
      toPersonId: farahId,
      amountMinor: 12000,
      currency,
      date: getPastDate(21),
    }),
  );
  await ana.addExpense(
    pair,
    buildTransferContent({
      kind: 'payment',
      fromPersonId: farahId,
      toPersonId: anaId,
      amountMinor: 5000,
      currency,
      date: getPastDate(6),
    }),
  );
}

/** Creates two accounts that share a flat, a trip and a couple's costs. Without `logins` their emails are unique. */
export async function seedSampleData(
  server: DevServer,
  logins?: Record<'pro' | 'free', TestAccountOptions>,
): Promise<SampleData> {
  const control = createTestControl(server);
  const ana = await createTestUser(control, {
    name: 'Ana Silva',
    defaultCurrency: 'EUR',
    isPro: true,
    paymentDetails: 'IBAN DE89 3704 0044 0532 0130 00',
    ...logins?.pro,
  });
  const ben = await createTestUser(control, {
    name: 'Ben Okafor',
    defaultCurrency: 'EUR',
    paymentDetails: 'IBAN NL91 ABNA 0417 1643 00',
    ...logins?.free,
  });

  await seedFxRates(server.dependencies.db);
  await seedLoan(ana);
  const couple = await seedGroup(ana, ben, SAMPLE_COUPLE);
  const trip = await seedGroup(ana, ben, SAMPLE_TRIP);
  const flat = await seedGroup(ana, ben, SAMPLE_FLAT);
  await createDueCopies(server.dependencies, new Date());
  return { ana, ben, flat, trip, couple };
}
