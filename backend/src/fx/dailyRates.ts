/** The rates of one day: units of each quote currency for one unit of `base`. */
export interface DailyRates {
  base: string;
  date: string;
  rates: Record<string, number>;
}
