import { DomainError } from '@tallygrove/core/errors';

export interface GroupPosition {
  /** The client has every change up to and including this sequence. */
  sequence: number;
  purgeCount: number;
}

export interface Cursor {
  epoch: string;
  userSequence: number;
  /** Keyed by membership number, which is far shorter than a group id. */
  positions: Map<number, GroupPosition>;
}

const RADIX = 36;
const NUMBER = '[0-9a-z]{1,10}';
const CURSOR_PATTERN = new RegExp(`^[0-9a-f-]{36}_${NUMBER}(_${NUMBER}\\.${NUMBER}\\.${NUMBER})*$`);

/** Encodes `epoch_userSequence_membership.sequence.purgeCount_…` with numbers in base 36. */
export function encodeCursor({ epoch, userSequence, positions }: Cursor): string {
  const positionTexts = [...positions].map(([membershipNumber, { sequence, purgeCount }]) =>
    [membershipNumber, sequence, purgeCount].map((value) => value.toString(RADIX)).join('.'),
  );
  return [epoch, userSequence.toString(RADIX), ...positionTexts].join('_');
}

export function decodeCursor(text: string): Cursor {
  if (!CURSOR_PATTERN.test(text))
    throw new DomainError('invalid_cursor', 'since must be a cursor returned by GET /sync');
  const [epoch = '', userSequenceText = '', ...positionTexts] = text.split('_');
  const positions = new Map<number, GroupPosition>();
  for (const positionText of positionTexts) {
    const [membershipNumber = 0, sequence = 0, purgeCount = 0] = positionText
      .split('.')
      .map((part) => parseInt(part, RADIX));
    positions.set(membershipNumber, { sequence, purgeCount });
  }
  return { epoch, userSequence: parseInt(userSequenceText, RADIX), positions };
}
