import { screen } from '@testing-library/react-native';
import { createUser } from '../../../testing/backend';
import { fillField, press, renderApp } from '../../../testing/renderApp';

let ana;
let trip;

beforeAll(async () => {
  ana = await createUser({ isPro: true });
  const flat = await ana.createGroup({ name: 'Flat' });
  trip = await ana.createGroup({ name: 'Lisbon' });
  await ana.addExpense(flat, { description: 'Groceries', categoryId: 'groceries' });
  await ana.addExpense(trip, { description: 'Café Central', amountMinor: 450, date: '2020-01-05' });
  await ana.addExpense(trip, { description: 'Hotel', amountMinor: 30_000, date: '2020-01-05' });
  const id = await ana.addExpense(flat, { description: 'Deleted' });
  await ana.mutate({
    type: 'deleteExpense',
    id,
    groupId: flat.groupId,
    baseVersion: 1,
    seriesScope: 'single',
  });
});

it('lists the non-deleted expenses of every group', async () => {
  await renderApp(ana, '/search');

  expect(await screen.findByText('3 matches')).toBeOnTheScreen();
});

it('searches only the group that it was opened for', async () => {
  await renderApp(ana, `/search?groupId=${trip.groupId}`);

  expect(await screen.findByText('2 matches')).toBeOnTheScreen();
});

it('finds an expense despite a typo and a missing accent', async () => {
  await renderApp(ana, '/search');

  await fillField('Search expenses', 'cafe centrl');

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
  expect(await screen.findByText('Café Central')).toBeOnTheScreen();
});

it('filters by category', async () => {
  await renderApp(ana, '/search');

  await press(/^Category/);
  await press(/Groceries/, 'radio');

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
});

it('filters by amount', async () => {
  await renderApp(ana, `/search?groupId=${trip.groupId}`);

  await press(/^Amount/);
  await fillField('At least', '100');
  await press('Apply');

  expect(await screen.findByText('1 match')).toBeOnTheScreen();
  expect(await screen.findByText('Hotel')).toBeOnTheScreen();
});

it('refuses an upper bound below the lower bound', async () => {
  await renderApp(ana, '/search');

  await press(/^Amount/);
  await fillField('At least', '100');
  await fillField('At most', '5');
  await press('Apply');

  expect(await screen.findByText('This can’t be less than the lowest amount.')).toBeOnTheScreen();
});

it('shows every expense again after the filters are cleared', async () => {
  await renderApp(ana, `/search?groupId=${trip.groupId}`);
  await press(/^Dates/);
  await press('This month', 'radio');
  await press('Done');
  await screen.findByText('No matches');

  await press('Clear filters');

  expect(await screen.findByText('2 matches')).toBeOnTheScreen();
});

it('says that results can be incomplete while offline', async () => {
  const device = await renderApp(ana, '/search');
  await screen.findByText('3 matches');

  device.setOffline(true);

  expect(await screen.findByText(/The newest expenses may be missing/)).toBeOnTheScreen();
});
