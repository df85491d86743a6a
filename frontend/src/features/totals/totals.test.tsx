import { screen } from '@testing-library/react-native';
import { createUser } from '../../../testing/backend';
import { renderApp } from '../../../testing/renderApp';

it('shows what another member paid, and their share', async () => {
  const ana = await createUser();
  const group = await ana.createGroup({ placeholderNames: ['Ben'] });
  await ana.addExpense(group, { amountMinor: 9000 });
  await ana.addExpense(group, { amountMinor: 3000, paidBy: group.personIds[1] });

  await renderApp(ana, `/group/${group.groupId}/totals`);

  expect(await screen.findByRole('group', { name: 'Ben' })).toHaveTextContent(
    /Paid \$30\.00\$60\.00/,
  );
});
