function splitCodes(codes: string): string[] {
  return codes.trim().split(/\s+/);
}

/** The active ISO 4217 currencies, without fund and precious-metal codes. */
export const ACTIVE_CURRENCIES: readonly string[] = splitCodes(`
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD
  GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD
  KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
  NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE
  SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VED VES VND
  VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG
`);

/** Readable and importable, but not offered for new expenses. */
const WITHDRAWN_CURRENCIES = splitCodes('ANG BGN CUC HRK LTL LVL MRO SLL STD VEF ZWL');

export const KNOWN_CURRENCIES: ReadonlySet<string> = new Set([
  ...ACTIVE_CURRENCIES,
  ...WITHDRAWN_CURRENCIES,
]);

const ZERO_DECIMAL_CURRENCIES = new Set(
  splitCodes('BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'),
);
const THREE_DECIMAL_CURRENCIES = new Set(splitCodes('BHD IQD JOD KWD LYD OMR TND'));

/** Narrow symbols from the Unicode CLDR. */
// prettier-ignore
const SYMBOL_BY_CURRENCY: Record<string, string> = {
  AFN: '؋', AMD: '֏', AOA: 'Kz', ARS: '$', AUD: '$', AZN: '₼', BAM: 'KM', BBD: '$', BDT: '৳',
  BMD: '$', BND: '$', BOB: 'Bs', BRL: 'R$', BSD: '$', BWP: 'P', BZD: '$', CAD: '$', CLP: '$',
  CNY: '¥', COP: '$', CRC: '₡', CUP: '$', CZK: 'Kč', DKK: 'kr', DOP: '$', EGP: 'E£', EUR: '€',
  FJD: '$', FKP: '£', GBP: '£', GEL: '₾', GHS: 'GH₵', GIP: '£', GNF: 'FG', GTQ: 'Q', GYD: '$',
  HKD: '$', HNL: 'L', HUF: 'Ft', IDR: 'Rp', ILS: '₪', INR: '₹', ISK: 'kr', JMD: '$', JPY: '¥',
  KGS: '⃀', KHR: '៛', KMF: 'CF', KPW: '₩', KRW: '₩', KYD: '$', KZT: '₸', LAK: '₭', LBP: 'L£',
  LKR: 'Rs', LRD: '$', MGA: 'Ar', MMK: 'K', MNT: '₮', MUR: 'Rs', MXN: '$', MYR: 'RM', NAD: '$',
  NGN: '₦', NIO: 'C$', NOK: 'kr', NPR: 'Rs', NZD: '$', PHP: '₱', PKR: 'Rs', PLN: 'zł', PYG: '₲',
  RON: 'lei', RUB: '₽', RWF: 'RF', SBD: '$', SEK: 'kr', SGD: '$', SHP: '£', SRD: '$', SSP: '£',
  STN: 'Db', SYP: '£', THB: '฿', TOP: 'T$', TRY: '₺', TTD: '$', TWD: '$', UAH: '₴', USD: '$',
  UYU: '$', VND: '₫', XCD: '$', XCG: 'Cg.', ZAR: 'R', ZMW: 'ZK',
};

/** Returns the ISO 4217 minor-unit digits. Intl uses CLDR values, which differ for 16 currencies. */
export function getCurrencyDecimals(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

/** Returns the narrow symbol, or the code of a currency that has none. */
export function getCurrencySymbol(currency: string): string {
  return SYMBOL_BY_CURRENCY[currency] ?? currency;
}
