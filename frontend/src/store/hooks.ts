import type { User } from '@tallygrove/core/api/userSchemas';
import { isProActive } from '@tallygrove/core/isProActive';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../session/SessionContext';
import type { AppState, GroupView } from './appStore';
import { findExpense, type GroupExpense } from './selectors';

/** `selector` must return a stable reference: a part of the state, a primitive or a memoized value. */
export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useSession().engine.store, selector);
}

export function useUser(): User {
  return useAppState(({ confirmed }) => confirmed.account.user);
}

export function useIsPro(): boolean {
  return useAppState(({ confirmed }) => isProActive(confirmed.account.user, new Date()));
}

export function useGroup(groupId: string | undefined): GroupView | undefined {
  return useAppState(({ groups }) => (groupId ? groups.get(groupId) : undefined));
}

export function useIsOffline(): boolean {
  return useAppState(({ syncStatus }) => syncStatus === 'offline');
}

/** True when the latest sync succeeded. After a server error, this and `useIsOffline` are false. */
export function useIsOnline(): boolean {
  return useAppState(({ syncStatus }) => syncStatus === 'online');
}

/** False until this device has fetched the account's data once. */
export function useHasSynced(): boolean {
  return useAppState(({ confirmed }) => confirmed.cursor !== null);
}

export function useExpense(expenseId: string | undefined): GroupExpense | undefined {
  const groups = useAppState((state) => state.groups);
  return useMemo(() => findExpense(groups, expenseId), [groups, expenseId]);
}
