import { createTestPayment } from '@tallygrove/core/testing/factories';
import { screen } from '@testing-library/react-native';
import { createUser } from './backend';
import { renderApp } from './renderApp';

const NAMES = ['Ana', 'Ben', 'Cat', 'Dev', 'Eve'];

/** Each debt is [debtor, creditor, amountMinor]. Ana and Ben have accounts. */
export async function createGroupWithDebts(debts) {
  const ana = await createUser();
  const ben = await createUser({ name: 'Ben', paymentDetails: 'IBAN DE89 3704' });
  const group = await ana.createGroup({ members: [ben], placeholderNames: NAMES.slice(2) });
  const getPersonId = (name) => group.personIds[NAMES.indexOf(name)];
  for (const [debtor, creditor, amountMinor] of debts) {
    await ana.addExpense(group, {
      paidBy: getPersonId(creditor),
      splitBetween: [getPersonId(debtor)],
      amountMinor,
    });
  }
  return {
    ana,
    ben,
    groupId: group.groupId,
    openSettleUp: () => renderApp(ana, `/group/${group.groupId}/settle`),
    /** Ben records a payment from Ana. */
    addPayment: (amountMinor, overrides) =>
      ben.addExpense(
        group,
        createTestPayment(getPersonId('Ana'), getPersonId('Ben'), amountMinor, overrides),
      ),
    fetchPayments: async () =>
      (await ben.fetchGroup(group.groupId)).expenses.filter(({ kind }) => kind === 'payment'),
  };
}

export function listTransferLabels() {
  return screen.getAllByRole('group', { name: / pays? / }).map(({ props }) => props['aria-label']);
}
