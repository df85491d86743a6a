import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestContent } from '../../testing/factories.ts';
import type { ExpenseContent } from '../api/expenseSchemas.ts';
import { calculateBalances } from '../balances/calculateBalances.ts';
import { LIMITS } from '../limits.ts';
import { formatPlainAmount } from '../money/formatPlainAmount.ts';
import { sumBy } from '../money/sumBy.ts';
import { buildDraftContent } from './draft/buildDraftContent.ts';
import { createDraftFromContent } from './draft/createDraft.ts';
import { evaluateDraft } from './draft/evaluateDraft.ts';
import { findAllocationProblem } from './draft/findAllocationProblem.ts';
import { spreadPayerRemainder, spreadSplitRemainder } from './draft/spreadRemainder.ts';
import { SPLIT_MODES, type SplitMode } from './expenseEnums.ts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const PERSON_IDS = Array.from(
  { length: LIMITS.groupMemberCount },
  (_, index) => `person-${100 + index}`,
);

const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 200 }),
  fc.integer({ min: 1, max: LIMITS.amountMinor }),
  fc.integer({ min: LIMITS.amountMinor - 3, max: LIMITS.amountMinor }),
);

/** Generates up to 100 positive integers that sum to `total`. */
function createPartitionArbitrary(total: number) {
  return fc
    .array(fc.integer({ min: 1, max: total }), { maxLength: PERSON_IDS.length - 1, size: 'max' })
    .map((points) => {
      const bounds = [...new Set([...points, total])].sort((left, right) => left - right);
      return bounds.map((bound, index) => bound - (bounds[index - 1] ?? 0));
    });
}

function createValuesArbitrary(splitMode: SplitMode, absoluteMinor: number) {
  if (splitMode === 'exact') return createPartitionArbitrary(absoluteMinor);
  if (splitMode === 'percent')
    return createPartitionArbitrary(10_000).map((parts) => parts.map((part) => part / 100));
  const valueArbitrary =
    splitMode === 'equal'
      ? fc.constant(1)
      : fc.integer({ min: 1, max: LIMITS.shareValue * 100 }).map((hundredths) => hundredths / 100);
  return fc.array(valueArbitrary, { minLength: 1, maxLength: PERSON_IDS.length, size: 'max' });
}

/** Generates expenses and refunds with up to 100 payers and 100 people in the split. */
function createContentArbitrary(
  splitMode: SplitMode,
  currency: string,
): fc.Arbitrary<ExpenseContent> {
  return amountArbitrary.chain((absoluteMinor) =>
    fc
      .tuple(
        fc.constantFrom(1, -1),
        createPartitionArbitrary(absoluteMinor),
        createValuesArbitrary(splitMode, absoluteMinor),
      )
      .map(([sign, paidParts, values]) =>
        createTestContent({
          currency,
          splitMode,
          amountMinor: sign * absoluteMinor,
          payers: paidParts.map((part, index) => ({
            personId: PERSON_IDS[index],
            amountMinor: sign * part,
          })),
          shares: values.map((value, index) => ({ personId: PERSON_IDS[index], value })),
        }),
      ),
  );
}

describe.each(['JPY', 'USD', 'BHD'])('in %s', (currency) => {
  describe.each(SPLIT_MODES)('split mode %s', (splitMode) => {
    const contentArbitrary = createContentArbitrary(splitMode, currency);

    it('gives shares that sum to the amount', () => {
      fc.assert(
        fc.property(contentArbitrary, ({ shares, amountMinor }) => {
          expect(sumBy(shares, ({ owedMinor }) => owedMinor)).toBe(amountMinor);
        }),
        PROPERTY_OPTIONS,
      );
    });

    it('gives balances that sum to zero', () => {
      fc.assert(
        fc.property(fc.array(contentArbitrary, { minLength: 1, maxLength: 5 }), (contents) => {
          const entries = contents.map((content) => ({
            ...content,
            deletedAt: null,
            paymentStatus: null,
          }));
          const totals = [...calculateBalances(entries).values()].map((balances) =>
            sumBy([...balances], ([, balanceMinor]) => balanceMinor),
          );
          expect(totals).toEqual([0]);
        }),
        PROPERTY_OPTIONS,
      );
    });

    it('is unchanged by opening and saving the form', () => {
      fc.assert(
        fc.property(contentArbitrary, fc.constantFrom('en-US', 'de-DE'), (content, locale) => {
          const draft = createDraftFromContent(content, PERSON_IDS[0], locale);
          expect(buildDraftContent('expense', draft, { personIds: PERSON_IDS, locale })).toEqual(
            content,
          );
        }),
        PROPERTY_OPTIONS,
      );
    });
  });

  it('can save an exact split with any new amount once its remainders are spread', () => {
    const context = { personIds: PERSON_IDS, locale: 'en-US' };
    fc.assert(
      fc.property(
        createContentArbitrary('exact', currency),
        amountArbitrary,
        (content, amountMinor) => {
          const draft = {
            ...createDraftFromContent(content, PERSON_IDS[0], 'en-US'),
            amountText: formatPlainAmount(amountMinor, currency),
          };
          const spreadDraft = {
            ...draft,
            ...spreadPayerRemainder(draft, context),
            ...spreadSplitRemainder(draft, context),
          };
          expect(findAllocationProblem(evaluateDraft(spreadDraft, context))).toBeNull();
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
