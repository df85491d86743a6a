import { calculateBalances } from '@tallygrove/core/balances/calculateBalances';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { NativeModules, Platform } from 'react-native';
import { createUser } from '../../../testing/backend';
import {
  createFlat,
  fillEntry,
  listOwedMinor,
  selectSplitMode,
  waitForExpense,
} from '../../../testing/entryForm';
import { fillField, launchApp, press, renderApp } from '../../../testing/renderApp';
import { setFontScale } from '../../../testing/setFontScale';
import * as expenseText from '../../components/expenseText';
import * as personAvatar from '../../components/PersonAvatar';

// Runs the library's own iOS and Android code, down to its native view and modules.
jest.mock('@react-native-community/datetimepicker', () => {
  const nativeModules = require('react-native').NativeModules;
  for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
    nativeModules[`RNC${name}Picker`] = { open: jest.fn(), dismiss: jest.fn() };
  return jest.requireActual('@react-native-community/datetimepicker');
});

async function openFlatForm(placeholderNames?: string[]) {
  const flat = await createFlat(placeholderNames);
  return { ...flat, device: await renderApp(flat.ana, flat.formPath) };
}

async function pickDate(date: Date) {
  const timestamp = date.getTime();
  NativeModules.RNCDatePicker.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  await press('Date: Today');
  if (Platform.OS === 'ios') {
    fireEvent(await screen.findByTestId('date-picker'), 'change', { nativeEvent: { timestamp } });
    await press('Done');
  }
  await screen.findByRole('button', { name: /^Date: (?!Today)/ });
}

function listDollarBalances(expense) {
  return [...calculateBalances([expense]).get('USD').values()];
}

describe('splits', () => {
  it('acceptance check 2: 10.00 for three is owed as 3.34, 3.33 and 3.33', async () => {
    const { ana } = await openFlatForm();

    await fillEntry('10');
    await screen.findByRole('checkbox', { name: '$3.34' });
    await press('Save');

    const expense = await waitForExpense(ana);
    expect(listOwedMinor(expense)).toEqual([334, 333, 333]);
    expect(listDollarBalances(expense)).toEqual([666, -333, -333]);
  });

  it('acceptance check 3: percentages of 50 and 30 block Save with "20% left"', async () => {
    await openFlatForm();

    await fillEntry('10');
    await selectSplitMode('percent');
    await fillField('Percent: You', '50');
    await fillField('Percent: Ben', '30');

    expect(await screen.findByText('20% left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('acceptance check 4: two payers of an exact split have balances of paid minus owed', async () => {
    const { ana } = await openFlatForm(['Ben']);

    await fillEntry('50');
    await press('Paid by');
    await press('Several people', 'radio');
    await fillField('Paid by: You', '30');
    await fillField('Paid by: Ben', '20');
    await selectSplitMode('exact');
    await fillField('Exact: You', '25');
    await fillField('Exact: Ben', '25');
    await press('Save');

    expect(listDollarBalances(await waitForExpense(ana))).toEqual([500, -500]);
  });

  it('spreads "$0.01 over" with one tap', async () => {
    const { ana } = await openFlatForm();
    await fillEntry('100');
    await selectSplitMode('exact');
    await fillField('Exact: You', '33.34');
    await fillField('Exact: Ben', '33.34');
    await fillField('Exact: Cleo', '33.33');
    await screen.findByText('$0.01 over');

    await press('Spread it');
    await press('Save');

    expect(listOwedMinor(await waitForExpense(ana))).toEqual([3333, 3334, 3333]);
  });

  it('offers the split modes as wrapping segments with large text', async () => {
    setFontScale(2);
    await openFlatForm();

    await press('Shares', 'radio');

    expect(await screen.findByLabelText('Shares: Ben')).toHaveDisplayValue('1');
  });

  it('saves a refund with negative shares', async () => {
    const { ana } = await openFlatForm();

    await fillEntry('10');
    fireEvent(screen.getByLabelText('Refund'), 'valueChange', true);
    await screen.findByText('Received by');
    await press('Save');

    expect(listOwedMinor(await waitForExpense(ana))).toEqual([-334, -333, -333]);
  });

  it('starts the next expense with the split that was saved as the default', async () => {
    const { ana, device, formPath } = await openFlatForm();
    await fillEntry('10');
    await press('Cleo', 'checkbox');
    fireEvent(await screen.findByLabelText('Make this the default split'), 'valueChange', true);
    await press('Save');
    await waitForExpense(ana);
    screen.unmount();

    launchApp(device, formPath);

    expect(await screen.findByRole('checkbox', { name: 'Ben' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Cleo' })).not.toBeChecked();
  });
});

describe('typing', () => {
  it('keeps "2,55" as typed and saves 255 minor units', async () => {
    const { ana } = await openFlatForm();

    await fillEntry('2,55');
    await screen.findByDisplayValue('2,55');
    await press('Save');

    expect((await waitForExpense(ana)).amountMinor).toBe(255);
  });

  it('types an operator from the operator row and shows the result so far', async () => {
    await openFlatForm();

    await fillField('Amount', '12.50+3');
    await press('Times');

    expect(await screen.findByDisplayValue('12.50+3×')).toBeOnTheScreen();
    expect(screen.getByText('= $15.50')).toBeOnTheScreen();
  });

  it('shows an error about decimals when 12.50 becomes JPY', async () => {
    await openFlatForm();
    await fillField('Amount', '12.50');

    await press('Currency: USD');
    await fillField('Search by name, code or sign', '¥');
    await press('JPY, Japanese Yen', 'radio');

    expect(await screen.findByText('JPY amounts have no decimals.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.50');
  });

  it.each([
    ['Enter an amount above zero.', '0', 'Dinner'],
    ['Say what this was for.', '5', ' '],
    ['That’s too long. The limit is 200 characters.', '5', 'x'.repeat(201)],
  ])('answers Save with "%s"', async (message, amountText, description) => {
    await openFlatForm();

    await fillEntry(amountText, description);
    await press('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('saves one expense when Save is tapped twice', async () => {
    const { ana, group } = await createFlat();
    const device = await renderApp(ana, `/group/${group.groupId}`);
    await press('Add expense');
    await fillEntry('10');
    device.setOffline(true);

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByText('Pending');
    screen.unmount();
    launchApp(device, `/group/${group.groupId}`);

    expect(await screen.findAllByText('Dinner')).toHaveLength(1);
  });
});

describe('a keystroke', () => {
  it('renders no row of the list behind the form', async () => {
    const summarySpy = jest.spyOn(expenseText, 'getExpenseCaption');
    const { ana, group } = await createFlat();
    await ana.addExpense(group, { description: 'Taxi' });
    const device = await renderApp(ana, `/group/${group.groupId}`);
    await screen.findByText('Taxi');
    device.setOffline(true);
    await screen.findByText(/You’re offline/);
    await press('Add expense');
    await screen.findByLabelText('Amount');
    const rowRenderCount = summarySpy.mock.calls.length;

    await fillEntry('30');
    await screen.findAllByText('$10.00');

    expect(rowRenderCount).toBeGreaterThan(0);
    expect(summarySpy).toHaveBeenCalledTimes(rowRenderCount);
  });

  it('renders only the edited row among 100 members', async () => {
    const avatarSpy = jest.spyOn(personAvatar, 'PersonAvatar');
    await openFlatForm(Array.from({ length: 99 }, (_, index) => `Member ${index}`));
    await fillEntry('101');
    await selectSplitMode('shares');
    const field = await screen.findByLabelText('Shares: Member 98');
    avatarSpy.mockClear();

    fireEvent.changeText(field, '2');
    await screen.findByText('$2.00');

    const renderedNames = avatarSpy.mock.calls.map(([{ person }]) => person.name);
    // Ana's avatar is in the "Paid by" row.
    expect(new Set(renderedNames)).toEqual(new Set(['Ana', 'Member 98']));
  });
});

describe('defaults', () => {
  it('opens on the latest group with its last used currency', async () => {
    const { ana, group } = await createFlat();
    await ana.createGroup({ name: 'Lisbon' });
    await ana.addExpense(group, { currency: 'JPY' });

    await renderApp(ana, '/expense-form');

    expect(await screen.findByRole('button', { name: 'With: Flat' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Currency: JPY' })).toBeOnTheScreen();
  });

  it('saves the category of an earlier expense with that description', async () => {
    const { ana, group, formPath } = await createFlat();
    await ana.addExpense(group, { description: 'Lidl', categoryId: 'groceries' });
    await renderApp(ana, formPath);

    await fillEntry('7', 'lidl');
    await press('Save');

    expect((await waitForExpense(ana, { amountMinor: 700 })).categoryId).toBe('groceries');
  });

  it('suggests the category that the description names', async () => {
    await openFlatForm();

    await fillEntry('900', 'rent');

    expect(await screen.findByRole('button', { name: 'Category: Rent' })).toBeOnTheScreen();
  });

  it("prefers an earlier expense's category to a keyword's", async () => {
    const { ana, group, formPath } = await createFlat();
    await ana.addExpense(group, { description: 'Coffee', categoryId: 'groceries' });
    await renderApp(ana, formPath);

    await fillEntry('7', 'Coffee');

    expect(await screen.findByRole('button', { name: 'Category: Groceries' })).toBeOnTheScreen();
  });

  it('keeps the typed text and takes the people and currency of another group', async () => {
    const { ana, formPath } = await createFlat();
    const lisbon = await ana.createGroup({
      name: 'Lisbon',
      defaultCurrency: 'EUR',
      placeholderNames: ['Dev'],
    });
    await renderApp(ana, formPath);
    await fillEntry('10', 'Tram');

    await press('With: Flat');
    await press('Lisbon', 'radio');
    await press('Save');

    expect(await waitForExpense(ana)).toMatchObject({
      groupId: lisbon.groupId,
      description: 'Tram',
      currency: 'EUR',
      shares: lisbon.personIds.map((personId) => ({ personId, owedMinor: 500 })),
    });
  });
});

describe('dates', () => {
  it('saves the day chosen in the native date picker', async () => {
    const { ana } = await openFlatForm();
    await fillEntry('10');

    await pickDate(new Date(2024, 1, 29, 23, 30));
    await press('Save');

    expect((await waitForExpense(ana)).date).toBe('2024-02-29');
  });

  it('says how many past copies a back-dated series creates', async () => {
    await openFlatForm();

    await pickDate(subDays(new Date(), 23));
    await press(/^Repeat/);
    await press('Weekly', 'radio');

    expect(await screen.findByText(/Saving also adds 3 past bills/)).toBeOnTheScreen();
  });

  it('blocks Save for more than 120 past copies', async () => {
    await openFlatForm();

    await pickDate(subDays(new Date(), 121 * 7));
    await press(/^Repeat/);
    await press('Weekly', 'radio');

    expect(await screen.findByText(/more than 120 past bills/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('IOUs', () => {
  it('keeps the typed text when an expense becomes an IOU', async () => {
    const { ana, group } = await openFlatForm();
    await fillEntry('20', 'Cash');

    await press('IOU', 'radio');
    await press('I borrowed', 'radio');
    await press('Borrowed from: Choose a person');
    await press('Cleo', 'radio');
    await screen.findByText('You owe Cleo $20.00');
    await press('Save');

    expect(await waitForExpense(ana)).toMatchObject({
      kind: 'iou',
      description: 'Cash',
      payers: [{ personId: group.personIds[2], amountMinor: 2000 }],
      shares: [{ personId: group.personIds[0], owedMinor: 2000 }],
    });
  });

  it('asks whom an IOU in a group is with', async () => {
    await openFlatForm();
    await fillEntry('20');

    await press('IOU', 'radio');
    await press('Save');

    expect(await screen.findByText('Choose who this is with.')).toBeOnTheScreen();
  });

  it('creates a private pair that a friend from a group can see', async () => {
    const [ana, ben] = [await createUser(), await createUser({ name: 'Ben' })];
    await ana.createGroup({ members: [ben] });
    await renderApp(ana, `/iou-form?friendId=${ben.user.id}`);

    await fillField('Amount', '20');
    await press('Save');

    const { groupId } = await waitForExpense(ben);
    expect((await ben.fetchGroup(groupId)).group.isPrivatePair).toBe(true);
  });

  it('reuses the private pair with a friend', async () => {
    const ana = await createUser();
    const pair = await ana.createGroup({ isPrivatePair: true, placeholderNames: ['Sam'] });
    await renderApp(ana, `/iou-form?friendId=${pair.personIds[1]}`);

    await fillField('Amount', '20');
    await press('Save');

    expect((await waitForExpense(ana)).groupId).toBe(pair.groupId);
  });
});

describe('offline', () => {
  it('acceptance check 6: a pending expense reaches the other member after reconnecting', async () => {
    const [ana, ben] = [await createUser(), await createUser({ name: 'Ben' })];
    const { groupId } = await ana.createGroup({ members: [ben] });
    const device = await renderApp(ana, `/expense-form?groupId=${groupId}`);
    await fillEntry('10', 'Taxi');

    device.setOffline(true);
    await press('Save');
    await screen.findByText('Pending');
    device.setOffline(false);

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
    expect((await waitForExpense(ben)).description).toBe('Taxi');
  });

  it('records an IOU with a new name and creates the friendship', async () => {
    const ana = await createUser();
    const device = await renderApp(ana, '/iou-form');
    await fillField('Amount', '20');
    device.setOffline(true);

    await press('Lent to: Choose a person');
    await fillField('Search or type a name', 'Sam');
    await press('Add “Sam”');
    await screen.findByText('Sam owes you $20.00');
    await press('Save');
    await screen.findByText('Pending');
    device.setOffline(false);

    const { groupId } = await waitForExpense(ana);
    expect(await ana.fetchGroup(groupId)).toMatchObject({
      group: { isPrivatePair: true },
      people: [{ name: 'Ana' }, { name: 'Sam' }],
    });
  });

  it('shows the reason and keeps the input when the device cannot store the expense', async () => {
    const { device } = await openFlatForm();
    await fillEntry('10', 'Taxi');
    jest.spyOn(device.services.keyValueStore, 'writeMany').mockRejectedValue(new Error('ENOSPC'));

    await press('Save');

    expect(await screen.findByText(/out of storage, so that wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Taxi');
  });
});
