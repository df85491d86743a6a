import type { Offering } from './billing';

const MONTHS_PER_YEAR = 12;

export function getMonthlyEquivalentMinor(yearly: Offering): number {
  return Math.round(yearly.priceMinor / MONTHS_PER_YEAR);
}

/** Returns what a yearly `offering` saves against the monthly one, rounded down. Otherwise 0. */
export function getSavingPercent(offering: Offering, offerings: Offering[]): number {
  const monthly = offerings.find(({ plan }) => plan === 'monthly');
  if (offering.plan !== 'yearly' || !monthly) return 0;
  const fullPriceMinor = monthly.priceMinor * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (fullPriceMinor - offering.priceMinor)) / fullPriceMinor));
}
