import type { EntryKind } from '@tallygrove/core/expenses/draft/draftTypes';
import { useState } from 'react';
import { useServices } from '../../session/SessionContext';
import { useAppState } from '../../store/hooks';
import { type EntryFormParams, type EntrySource, resolveEntrySource } from './resolveEntrySource';

/** Resolves `params` as soon as the store can and keeps that result, so that no sync resets the form. */
export function useEntrySource(kind: EntryKind, params: EntryFormParams): EntrySource | undefined {
  const { generateId } = useServices();
  const [source, setSource] = useState<EntrySource>();
  const stateWhileUnresolved = useAppState((state) => (source ? null : state));
  if (!stateWhileUnresolved) return source;

  const resolvedSource = resolveEntrySource(stateWhileUnresolved, kind, params, generateId);
  if (resolvedSource) setSource(resolvedSource);
  return resolvedSource;
}
