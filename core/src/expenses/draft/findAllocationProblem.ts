import type { DraftEvaluation } from './evaluateDraft.ts';

type AllocationProblem = 'invalid_value' | 'payer_remainder' | 'split_remainder' | 'empty_split';

/** Returns the first reason why the payers and the split cannot be saved, or null. */
export function findAllocationProblem({
  payers,
  split,
}: DraftEvaluation): AllocationProblem | null {
  if (payers.errorCodes.size > 0 || split.errorCodes.size > 0) return 'invalid_value';
  if (payers.remainder !== 0) return 'payer_remainder';
  if (split.remainder !== 0) return 'split_remainder';
  return split.shares.length === 0 ? 'empty_split' : null;
}
