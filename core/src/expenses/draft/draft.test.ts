import { describe, expect, it } from 'vitest';
import { createTestContent, createTestGroupData } from '../../../testing/factories.ts';
import type { ExpenseContent } from '../../api/expenseSchemas.ts';
import { buildTransferContent } from '../expenseContent.ts';
import { buildDraftContent } from './buildDraftContent.ts';
import { createDefaultPeople, createDraftFromContent, createEmptyDraft } from './createDraft.ts';
import { changeGroup, changeSplitMode } from './draftChanges.ts';
import type { EntryKind, ExpenseDraft, TextByPersonId, TypedSplitMode } from './draftTypes.ts';
import { evaluateDraft } from './evaluateDraft.ts';
import { findAllocationProblem } from './findAllocationProblem.ts';
import { spreadPayerRemainder, spreadSplitRemainder } from './spreadRemainder.ts';

const CONTEXT = { personIds: ['A', 'B', 'C'], locale: 'en-US' };
const DEFAULT_PEOPLE = createDefaultPeople(createTestGroupData(), 'A', 'en-US');
const CONVERTED_FROM = { currency: 'USD', amountMinor: 1999, rate: 0.87, rateDate: '2027-01-05' };

/** By default, A pays 100 USD for A, B and C. */
function createDraft(overrides: Partial<ExpenseDraft> = {}): ExpenseDraft {
  return {
    ...createEmptyDraft('USD', '2027-01-05'),
    ...DEFAULT_PEOPLE,
    amountText: '100',
    ...overrides,
  };
}

function createSplitDraft(splitMode: TypedSplitMode, texts: TextByPersonId) {
  return createDraft({
    splitMode,
    splitTexts: { ...DEFAULT_PEOPLE.splitTexts, [splitMode]: texts },
  });
}

function createIou(fromPersonId: string, toPersonId: string) {
  return buildTransferContent({
    kind: 'iou',
    fromPersonId,
    toPersonId,
    amountMinor: 500,
    currency: 'JPY',
    date: '2027-01-05',
  });
}

describe('evaluateDraft', () => {
  it.each<[TypedSplitMode, TextByPersonId, number]>([
    ['percent', { A: '50', B: '30' }, 2000],
    ['percent', { A: '16.1', B: '48,2', C: '35.7%' }, 0],
    ['exact', { A: '33.34', B: '33.34', C: '33.33' }, -1],
    ['exact', { A: '20+2*15', B: '$50' }, 0],
  ])('gives %s %j the remainder %d', (splitMode, texts, expectedRemainder) => {
    expect(evaluateDraft(createSplitDraft(splitMode, texts), CONTEXT).split.remainder).toBe(
      expectedRemainder,
    );
  });

  it('calculates amounts before the percentages sum to 100', () => {
    const { split } = evaluateDraft(createSplitDraft('percent', { A: '50', B: '12,5' }), CONTEXT);
    expect(Object.fromEntries(split.amountsMinor)).toEqual({ A: 5000, B: 1250 });
  });

  it.each([
    ['1.234', 'too_many_decimals'],
    ['-1', 'negative'],
    ['two', 'invalid'],
    ['1000001', 'too_large'],
  ])('marks the share value %j as %s', (text, errorCode) => {
    const { split } = evaluateDraft(createSplitDraft('shares', { A: '1', B: text }), CONTEXT);
    expect(Object.fromEntries(split.errorCodes)).toEqual({ B: errorCode });
  });
});

describe('findAllocationProblem', () => {
  it.each([
    ['nobody is ticked', 'empty_split', createDraft({ includedIds: [] })],
    ['every share is 0', 'empty_split', createSplitDraft('shares', { A: '0' })],
    ['a share is not a number', 'invalid_value', createSplitDraft('shares', { A: '1', B: 'x' })],
    [
      'the payers sum to less',
      'payer_remainder',
      createDraft({ hasSeveralPayers: true, payerTexts: { A: '30' } }),
    ],
    [
      'an exact split has no amount yet',
      null,
      { ...createSplitDraft('exact', { A: '5' }), amountText: '' },
    ],
  ])('when %s returns %s', (_title, expectedProblem, draft) => {
    expect(findAllocationProblem(evaluateDraft(draft, CONTEXT))).toBe(expectedProblem);
  });
});

describe('spreading a remainder', () => {
  it.each<[string, TypedSplitMode, TextByPersonId, TextByPersonId]>([
    ['fills the empty fields', 'percent', { A: '50' }, { A: '50', B: '25', C: '25' }],
    ['leaves a typed 0', 'percent', { A: '50', B: '30', C: '0' }, { A: '60', B: '40', C: '0' }],
    [
      'gives a rounding difference to someone with a value',
      'exact',
      { B: '50', C: '49.99' },
      { B: '50.01', C: '49.99' },
    ],
    [
      'removes an excess',
      'exact',
      { A: '33.34', B: '33.34', C: '33.33' },
      { A: '33.33', B: '33.34', C: '33.33' },
    ],
    ['makes no value negative', 'exact', { A: '1', B: '150' }, { A: '0.00', B: '100.00' }],
  ])('%s', (_title, splitMode, texts, expectedTexts) => {
    expect(
      spreadSplitRemainder(createSplitDraft(splitMode, texts), CONTEXT).splitTexts[splitMode],
    ).toEqual(expectedTexts);
  });

  it('skips a person who was unticked', () => {
    const draft = { ...createSplitDraft('percent', { A: '50' }), includedIds: ['A', 'C'] };
    expect(spreadSplitRemainder(draft, CONTEXT).splitTexts.percent).toEqual({ A: '50', C: '50' });
  });

  it('adds no new payer in a group of three', () => {
    const draft = createDraft({ hasSeveralPayers: true, payerTexts: { A: '60', B: '30' } });
    expect(spreadPayerRemainder(draft, CONTEXT).payerTexts).toEqual({ A: '65.00', B: '35.00' });
  });
});

describe('changing a draft', () => {
  const items = [{ name: 'Soup', amountMinor: 1200, personIds: ['B'] }];

  it('starts a split by shares with one share for each ticked person', () => {
    expect(
      changeSplitMode(createDraft({ includedIds: ['A', 'C'] }), 'shares').splitTexts?.shares,
    ).toEqual({ A: '1', C: '1' });
  });

  it('unassigns receipt items when the group changes', () => {
    expect(changeGroup(createDraft({ items }), DEFAULT_PEOPLE).items).toEqual([
      { name: 'Soup', amountMinor: 1200, personIds: [] },
    ]);
  });
});

describe('buildDraftContent', () => {
  const converted = createTestContent({
    currency: 'EUR',
    amountMinor: 1739,
    convertedFrom: CONVERTED_FROM,
  });

  it('ignores typed shares after a switch to an equal split', () => {
    const draft: ExpenseDraft = {
      ...createSplitDraft('shares', { A: '3', B: '1' }),
      splitMode: 'equal',
      amountText: '40',
      includedIds: ['A', 'B'],
    };
    expect(buildDraftContent('expense', draft, CONTEXT).shares).toEqual([
      { personId: 'A', value: 1, owedMinor: 2000 },
      { personId: 'B', value: 1, owedMinor: 2000 },
    ]);
  });

  it.each<[string, EntryKind, ExpenseContent]>([
    ['an IOU that the user lent', 'iou', createIou('A', 'B')],
    ['an IOU that the user borrowed', 'iou', createIou('B', 'A')],
    ['an IOU between two others', 'iou', createIou('C', 'B')],
    ['a converted expense', 'expense', converted],
  ])('returns %s unchanged', (_title, kind, content) => {
    expect(
      buildDraftContent(kind, createDraftFromContent(content, 'A', 'en-US'), CONTEXT, content),
    ).toEqual(content);
  });

  it('drops the conversion when the currency changes', () => {
    const draft = { ...createDraftFromContent(converted, 'A', 'en-US'), currency: 'GBP' };
    expect(buildDraftContent('expense', draft, CONTEXT, converted).convertedFrom).toBeNull();
  });

  it('refuses to drop a person whose value is invalid', () => {
    const draft = createSplitDraft('shares', { A: '1', B: 'x' });
    expect(() => buildDraftContent('expense', draft, CONTEXT)).toThrow(
      expect.objectContaining({ code: 'split_value_invalid' }),
    );
  });
});
