/** The symbols, codes and words with which people name a currency beside an amount. The table is model-labelled. */

const list = (words: string): string[] => words.split(/\s+/).filter(Boolean);

/** ISO 4217 codes in use. Hermes cannot list them, and the app must read a price as the server does. */
const CODES = `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG
  HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK
  MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD
  SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST
  XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`;

const COMMON_DOLLARS = 'USD CAD AUD NZD SGD HKD TWD';
const OTHER_DOLLARS = 'BBD BMD BND BSD BZD FJD GYD JMD KYD LRD NAD SBD SRD TTD XCD';

/**
 * Each row gives marks (written without spaces), the currencies that they usually mean, and further currencies
 * that they also fit. "Pound" is taken for sterling, unless the price is already in Egyptian pounds.
 */
const TABLE: [marks: string, usual: string, alsoFits?: string][] = [
  ['$', COMMON_DOLLARS, `${OTHER_DOLLARS} MXN ARS CLP COP CUP DOP UYU MOP NIO TOP WST CVE`],
  ['달러 딸라 불 dollar dollars buck bucks dólar dólares ドル', COMMON_DOLLARS, OTHER_DOLLARS],
  ['₩ 원 won ウォン', 'KRW', 'KPW'],
  ['한화 원화 한국 韩元', 'KRW'],
  ['€ 유로 유로화 euro euros ευρώ евро ユーロ 欧元', 'EUR'],
  ['£ 파운드 pound pounds quid', 'GBP', 'EGP FKP GIP LBP SDG SHP SSP SYP'],
  ['영국', 'GBP'],
  ['¥', 'JPY CNY'],
  ['엔 엔화 円 yen jp 일본 日元', 'JPY'],
  ['위안 위안화 위엔 인민폐 rmb yuan 人民币 cn 중국', 'CNY'],
  ['元 圓 块 塊 콰이', 'CNY', 'TWD HKD MOP SGD'],
  ['us u.s. u$ 미국 미화 미불 美元', 'USD'],
  ['ca can cdn 캐나다 캐불 캐달', 'CAD'],
  ['c$', 'CAD', 'NIO'],
  ['a$ au 호주 호불 호달', 'AUD'],
  ['nz 뉴질랜드 뉴불 뉴달', 'NZD'],
  ['s$ sg 싱가포르 싱가폴 싱달러 싱달 싱딸 싱불', 'SGD'],
  ['hk 홍콩 홍달 홍딸 港元 港幣 港币', 'HKD'],
  ['nt ntd 대만 台幣 新台幣', 'TWD'],
  ['ec$', 'XCD'],
  ['฿ 바트 밧 baht บาท 태국', 'THB'],
  ['₫ đ vnđ 동 dong đồng 베트남', 'VND'],
  ['페소 peso pesos', 'PHP MXN ARS CLP COP', 'CUP DOP UYU'],
  ['₱ piso 필리핀', 'PHP'],
  ['mx 멕시코', 'MXN'],
  ['r$ 헤알 레알 real reais 브라질', 'BRL'],
  ['rp 루피아 rupiah 인도네시아', 'IDR'],
  ['rm 링깃 링겟 ringgit 말레이시아', 'MYR'],
  ['₹ 인도', 'INR'],
  ['rs 루피 rupee rupees रु रुपये', 'INR', 'PKR NPR LKR MUR SCR'],
  ['fr 프랑 franc francs franken', 'CHF', 'XAF XOF XPF BIF CDF DJF GNF KMF RWF'],
  ['sfr 스위스', 'CHF'],
  ['cfa fcfa 세파', 'XOF XAF'],
  ['cfpf', 'XPF'],
  ['cg', 'XCG'],
  ['kr 크로나 크로네 krona kronor krone kroner', 'SEK NOK DKK ISK'],
  ['스웨덴', 'SEK'],
  ['노르웨이', 'NOK'],
  ['덴마크', 'DKK'],
  ['kč 코루나 korun 체코', 'CZK'],
  ['zł zl 즈워티 즐로티 złoty złotych zloty 폴란드', 'PLN'],
  ['ft 포린트 forint 헝가리', 'HUF'],
  ['lei leu 레우', 'RON', 'MDL'],
  ['₽ р руб рубль рубля рублей 루블 ruble rubles', 'RUB', 'BYN'],
  ['₴ грн 흐리우냐', 'UAH'],
  ['₺ tl 리라 lira', 'TRY'],
  ['₸ тг тенге 텡게 tenge', 'KZT'],
  ['숨 сум сўм', 'UZS'],
  ['솜 сом som', 'KGS UZS'],
  ['₮ 투그릭 төгрөг', 'MNT'],
  ['₪ nis 셰켈 세켈 shekel shekels שקל', 'ILS'],
  ['디르함 dirham dirhams dh dhs درهم د.إ', 'AED', 'MAD'],
  ['리얄 리알 riyal rial ريال ریال', 'SAR QAR OMR IRR', 'YER'],
  ['디나르 dinar dinars دينار', 'KWD JOD BHD', 'DZD IQD LYD RSD TND'],
  ['sr ر.س', 'SAR'],
  ['qr ر.ق', 'QAR'],
  ['kd د.ك', 'KWD'],
  ['e£ 이집트 جنيه', 'EGP'],
  ['r 랜드 란드 rand', 'ZAR'],
  ['실링 shilling shillings', 'KES TZS UGX', 'SOS'],
  ['ksh', 'KES'],
  ['៛ 리엘 riel រៀល', 'KHR'],
  ['₭ 킵 낍 kip ກີບ', 'LAK'],
  ['짯 kyat ကျပ်', 'MMK'],
  ['৳ 타카 taka টাকা', 'BDT'],
  ['₲ gs 과라니', 'PYG'],
  ['s/ 솔 sol soles', 'PEN'],
  ['케찰 quetzales', 'GTQ'],
  ['₾ 라리 lari', 'GEL'],
  ['₦ 나이라 naira', 'NGN'],
  ['₵ gh₵', 'GHS'],
  ['₡', 'CRC'],
  ['₼', 'AZN'],
  ['֏', 'AMD'],
  ...list(CODES).map((code): [string, string] => [code.toLowerCase(), code]),
];

/** Longest first, so that 루피아 is never read as 루피. */
const MARKS = TABLE.flatMap(([marks, usual, alsoFits = '']) =>
  list(marks).map((mark) => ({ mark, usual: list(usual), fits: list(`${usual} ${alsoFits}`) })),
).sort((a, b) => b.mark.length - a.mark.length);

interface MarkedAmount {
  /** What is left once the marks at both ends are taken off. */
  figure: string;
  /** The currencies that the marks allow: the given one if it fits, and none if they contradict each other. */
  currencies: string[];
}

/** Separates `us$100` or `100캐나다달러` into figure and currency. The text is in lower case, without spaces. */
export function splitCurrencyMarks(text: string, currency: string): MarkedAmount {
  // The API also takes codes that are no longer in use, and such a price is shown with its code.
  const own = { mark: currency.toLowerCase(), usual: [currency], fits: [currency] };
  const marks = CODES.includes(currency) ? MARKS : [own, ...MARKS];
  const found: typeof MARKS = [];
  let figure = text;
  for (;;) {
    const leading = marks.find(({ mark }) => figure.startsWith(mark));
    const entry = leading ?? marks.find(({ mark }) => figure.endsWith(mark));
    if (!entry) break;
    found.push(entry);
    figure = leading ? figure.slice(entry.mark.length) : figure.slice(0, -entry.mark.length);
    // The full stop of "Rs.500" ends an abbreviation, while that of "$.50" or "USD .50" is a decimal point.
    if (leading && /^([a-z]{2}|sfr|dhs|ksh|s\/)$/.test(entry.mark)) figure = figure.replace(/^\./, '');
  }
  const fitsAll = (code: string): boolean => found.every(({ fits }) => fits.includes(code));
  if (fitsAll(currency)) return { figure, currencies: [currency] };
  return { figure, currencies: [...new Set(found.flatMap(({ usual }) => usual))].filter(fitsAll) };
}
