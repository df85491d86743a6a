import { SPLIT_MODES, type SplitMode } from '@tallygrove/core/expenses/expenseEnums';
import type { TestUser } from '@tallygrove/dev/testing/testUser';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { i18n } from '../src/i18n/i18n';
import { createUser } from './backend';
import { fillField, press } from './renderApp';

/** Creates Ana and her group "Flat". */
export async function createFlat(placeholderNames = ['Ben', 'Cleo']) {
  const ana = await createUser();
  const group = await ana.createGroup({ placeholderNames });
  return { ana, group, formPath: `/expense-form?groupId=${group.groupId}` };
}

export async function fillEntry(amountText: string, description = 'Dinner'): Promise<void> {
  await fillField('Amount', amountText);
  await fillField('Description', description);
}

/** On iOS the control is a native view without children. */
export async function selectSplitMode(splitMode: SplitMode): Promise<void> {
  if (Platform.OS === 'android') return press(i18n.t(`shared.splitModes.${splitMode}`));
  fireEvent(await screen.findByTestId('split-mode'), 'change', {
    nativeEvent: { selectedSegmentIndex: SPLIT_MODES.indexOf(splitMode) },
  });
}

/** Waits until the server has an expense with the `expected` fields, and returns it. */
export function waitForExpense(testUser: TestUser, expected: object = {}) {
  return waitFor(async () => {
    const { groups } = await testUser.fetchState();
    const expense = [...groups.values()]
      .flatMap(({ expenses }) => expenses)
      .find((row) => Object.entries(expected).every(([key, value]) => row[key] === value));
    if (!expense) throw new Error(`no expense matches ${JSON.stringify(expected)}`);
    return expense;
  });
}

export function listOwedMinor({ shares }: { shares: { owedMinor: number }[] }): number[] {
  return shares.map(({ owedMinor }) => owedMinor);
}
