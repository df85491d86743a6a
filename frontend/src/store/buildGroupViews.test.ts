import { linkPersonToUser } from '@tallygrove/core/groups/buildPerson';
import { createTestUserProfile } from '@tallygrove/core/testing/createTestUserProfile';
import { createTestContent, createTestGroupData } from '@tallygrove/core/testing/factories';
import { createAppStore } from './appStore';
import { buildGroupViews } from './buildGroupViews';

const user = createTestUserProfile();

function createEntry(id, status = 'pending') {
  const mutation = { type: 'createExpense', id, groupId: 'group', content: createTestContent() };
  return { id, status, mutation, createdAt: '2027-01-01T00:00:00.000Z' };
}

/** Returns the group's view after each of `queues` replaces the one before it. */
function buildSuccessiveViews(...queues) {
  const data = createTestGroupData();
  data.people[0] = linkPersonToUser(data.people[0], user);
  let state = createAppStore(user).getState();
  const confirmed = { ...state.confirmed, groups: new Map([['group', data]]) };
  return queues.map((entries) => {
    const groups = buildGroupViews(state, confirmed, entries);
    state = { ...state, confirmed, groups, queue: { entries, unreadableEntries: [] } };
    return groups.get('group');
  });
}

const taxi = createEntry('taxi');
const lunch = createEntry('lunch');

it('keeps the view when rows and entries are unchanged', () => {
  const [firstView, secondView] = buildSuccessiveViews([taxi], [taxi]);

  expect(secondView).toBe(firstView);
});

it('does not apply earlier entries again for an appended entry', () => {
  const [firstView, secondView] = buildSuccessiveViews([taxi], [taxi, lunch]);

  expect(secondView.expenses[0]).toBe(firstView.expenses[0]);
});

it('keeps the sync states of earlier entries for an appended entry', () => {
  const [, view] = buildSuccessiveViews([taxi], [taxi, lunch]);

  expect(Object.fromEntries(view.syncStates)).toEqual({ taxi: 'local', lunch: 'local' });
});

it.each([
  ['discarded', [taxi]],
  ['rejected', [taxi, createEntry('lunch', 'rejected')]],
])('removes the expense of a %s entry', (_name, entries) => {
  const [, view] = buildSuccessiveViews([taxi, lunch], entries);

  expect(view.expenses.map(({ id }) => id)).toEqual(['taxi']);
});
