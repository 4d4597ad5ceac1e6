import { codes as listCurrencyCodes } from 'currency-codes';

/** A currency sign with an optional region, as in "US$" and "$ US". The cent sign is a fraction. */
const SIGN_PATTERN = /^[a-z]{0,2}(?!¢)\p{Sc}(?: ?[a-z]{2})?$/iu;

/** The other symbols that `Intl.NumberFormat` prints or people type, without a final dot. */
const LOCAL_SYMBOLS = [
  'Afl|Ar|AUD$|B/|Bds$|Br|Bs|Bs.S|CF|CFP|CFPF|D|DA|Db|din|Dkr|DT|E|F CFA|FBu|FC|FCFA|FCFP|Fdj|FG',
  'Fr|Ft|G|Gs|Ikr|K|Kč|KM|kr|Ksh|Kz|L|Le|lei|Lekë|LS|M|MK|MOP$|MTn|NAf|Nfk|NIS|Nkr|Nu|NZD$|P|Q|R',
  'RF|RM|Rp|Rs|S|S/|soʻm|SR|TL|TSh|UM|UP|USh|VT|ZiG|zł',
  'грн|ден|дин|КМ|лв|руб|сом|ТМТ|щ.д',
  'أ.م|ج.س|ج.م|د.أ|د.إ|د.ب|د.ت|د.ج|د.ع|د.ك|د.ل|د.م|ر.إ|ر.س|ر.ع|ر.ق|ر.ي|ل.س|ل.ل|ریال|فرانک CFA',
  'नेरू|රු|ብር|元|円|원',
].flatMap((symbols) => symbols.split('|'));

const CURRENCY_NAMES = ['dollar', 'dollars', 'euro', 'euros', 'pound', 'pounds'];

const MARKERS = new Set(
  [...listCurrencyCodes(), ...LOCAL_SYMBOLS, ...CURRENCY_NAMES].map((marker) =>
    marker.toLowerCase(),
  ),
);

/** True for a currency's sign, local symbol, ISO 4217 code or name, in any case. */
export function isCurrencyMarker(text: string): boolean {
  return SIGN_PATTERN.test(text) || MARKERS.has(text.toLowerCase().replace(/\.$/, ''));
}
