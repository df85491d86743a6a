import { z } from 'zod';
import { calendarDateSchema, currencySchema, idSchema } from './primitiveSchemas.ts';

const datedRateSchema = z.object({
  rate: z.number().positive().describe('Units of the target currency for one unit of the source.'),
  rateDate: calendarDateSchema.describe('The day that `rate` is from.'),
});
export type DatedRate = z.infer<typeof datedRateSchema>;

const ratesByDateSchema = z.record(calendarDateSchema, datedRateSchema);
export type RatesByDate = z.infer<typeof ratesByDateSchema>;

const currencyPairSchema = z.object({ base: currencySchema, quote: currencySchema });
export type CurrencyPair = z.infer<typeof currencyPairSchema>;

export const fxQuerySchema = currencyPairSchema.extend({ date: calendarDateSchema });

export const fxRateSchema = currencyPairSchema.extend({
  rate: z.number().positive().describe('Units of `quote` for one unit of `base`.'),
  date: calendarDateSchema.describe('The requested date, or the nearest earlier one with a rate.'),
});

export const fxLookupRequestSchema = currencyPairSchema.extend({
  dates: z.array(calendarDateSchema).min(1),
});

export const fxLookupSchema = z.object({
  ratesByDate: ratesByDateSchema.describe('Omits a date that has no rate on or before it.'),
});
export type FxLookup = z.infer<typeof fxLookupSchema>;

const conversionSchema = z.object({
  toCurrency: currencySchema,
  ratesByDate: ratesByDateSchema.describe('The previewed rate for each expense date.'),
});
export type Conversion = z.infer<typeof conversionSchema>;

export const convertGroupRequestSchema = conversionSchema.extend({
  fromCurrency: currencySchema,
  baseVersions: z
    .record(idSchema, z.int32().min(1))
    .describe('The previewed version of every expense and IOU in `fromCurrency`, by id.'),
});
export type ConvertGroupRequest = z.infer<typeof convertGroupRequestSchema>;
