import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { DomainError } from '../errors.ts';
import { sumBy } from '../money/sumBy.ts';
import { splitAmount } from './splitAmount.ts';

function assertValidPayers({ amountMinor, payers }: ExpenseContent): void {
  if (new Set(payers.map(({ personId }) => personId)).size < payers.length) {
    throw new DomainError('duplicate_person', 'payers must list each personId once');
  }
  if (payers.some((payer) => Math.sign(payer.amountMinor) !== Math.sign(amountMinor))) {
    throw new DomainError(
      'payers_mismatch',
      `each payer's amountMinor must have the sign of amountMinor (${amountMinor})`,
    );
  }
  const paidMinor = sumBy(payers, (payer) => payer.amountMinor);
  if (paidMinor !== amountMinor) {
    throw new DomainError(
      'payers_mismatch',
      `sum of payers (${paidMinor}) must equal amountMinor (${amountMinor})`,
    );
  }
}

function assertValidShares({ amountMinor, splitMode, shares }: ExpenseContent): void {
  splitAmount(amountMinor, splitMode, shares).forEach((expectedShare, index) => {
    const owedMinor = shares[index]?.owedMinor;
    if (owedMinor !== expectedShare.owedMinor) {
      throw new DomainError(
        'split_mismatch',
        `shares[${index}].owedMinor (${owedMinor}) must equal ${expectedShare.owedMinor}`,
      );
    }
  });
}

function assertValidTransfer({ kind, amountMinor, payers, shares }: ExpenseContent): void {
  if (amountMinor < 0) {
    throw new DomainError(
      'amount_negative',
      `amountMinor (${amountMinor}) must be positive for kind ${kind}`,
    );
  }
  if (payers.length !== 1 || shares.length !== 1 || payers[0]?.personId === shares[0]?.personId) {
    throw new DomainError(
      'transfer_parties_invalid',
      `kind ${kind} requires one payer and one different person in shares`,
    );
  }
}

/** Checks the rules that span several fields. Throws a DomainError for the first broken one. */
export function assertValidContent(content: ExpenseContent): void {
  if (content.amountMinor === 0) throw new DomainError('amount_zero', 'amountMinor must not be 0');
  if ((content.kind === 'payment') !== (content.paymentMethod !== null)) {
    throw new DomainError(
      'invalid_request',
      'paymentMethod must be set if and only if kind is payment',
    );
  }
  if (content.kind === 'payment' && (content.recurrence !== 'none' || content.convertedFrom)) {
    throw new DomainError(
      'invalid_request',
      'kind payment must have recurrence none and convertedFrom null',
    );
  }
  if (content.kind !== 'expense') assertValidTransfer(content);
  assertValidPayers(content);
  assertValidShares(content);
}
