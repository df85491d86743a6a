import { z } from 'zod';
import { isEmailAddress } from '../isEmailAddress.ts';
import { LANGUAGES } from '../languages.ts';
import { LIMITS } from '../limits.ts';
import { KNOWN_CURRENCIES } from '../money/currencies.ts';
import { isSupportedDate, MAX_CALENDAR_DATE, MIN_CALENDAR_DATE } from '../dates/calendarDate.ts';
import { isStorableText } from '../storableText.ts';

/** Lowercase only: ids are compared and sorted as strings. */
export const idSchema = z.uuid().lowercase();

export const idParamsSchema = z.object({ id: idSchema });

export const timestampSchema = z.iso.datetime();

export const calendarDateSchema = z.iso
  .date()
  .refine(isSupportedDate, `must be between ${MIN_CALENDAR_DATE} and ${MAX_CALENDAR_DATE}`);

export const currencySchema = z
  .string()
  .refine((code) => KNOWN_CURRENCIES.has(code), 'must be an ISO 4217 currency code');

export const amountMinorSchema = z.int().min(-LIMITS.amountMinor).max(LIMITS.amountMinor);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(isEmailAddress, 'must be an email address');

export const languageSchema = z.enum(LANGUAGES);

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(isStorableText, 'must not contain NUL characters or lone surrogates');
}

export const nameSchema = createTextSchema(1, LIMITS.nameLength);

export const emptyResponseSchema = z.object({});
