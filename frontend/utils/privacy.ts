export interface PiiMatch {
  kind: 'phone' | 'email' | 'address';
  text: string;
}

interface LocatedMatch extends PiiMatch {
  index: number;
}

/** Builds a non-capturing alternation from whitespace-separated patterns. */
function buildAlternation(patterns: string): string {
  return `(?:${patterns.trim().split(/\s+/).join('|')})`;
}

const MIN_PHONE_DIGIT_COUNT = 7;
const DIGIT_GROUPS = /(?:\(?\+|\()?\p{Nd}(?:[ ()./·\u2010-\u2015\u2212-]{0,3}\p{Nd})+/gu;
const CLOCK_TIME = /(?<!\d[.:]?)(?:[01]?\d|2[0-3])[.:][0-5]\d(?!\.?\d)/g;
const CALENDAR_DATE = /\b(?:\d\d?[./-]\d\d?[./-](?:19|20)\d\d|(?:19|20)\d\d[./-]\d\d?[./-]\d\d?)\b/g;
const TIME_OR_YEAR_RANGE = /^(?:[0-2]\d[0-5][05]\D+[0-2]\d[0-5][05]|20\d\d\D+20\d\d)$/;

const MAIL_PROVIDER = buildAlternation('gmail googlemail hotmail outlook yahoo icloud aol btinternet protonmail');
const EMAIL_PATTERNS = [
  /[^\s@(<"“,:;]+@[^\s\d@.,;][^\s@.,;)>"”!?]+(?:\.[a-z\d-]+)*/gi,
  /[\w.+-]+ ?(?:@|[([]at[)\]]) ?[\w-]+(?:(?:\.| dot | ?[([]dot[)\]] ?)[a-z]{2,})+/gi,
  /[\w.+-]+ at [\w-]+(?: dot [a-z]+)* dot (?:com|org|net|edu|gov|uk)\b/gi,
  new RegExp(String.raw`[\w.+-]+ at ${MAIL_PROVIDER}(?:\.[a-z]+)+`, 'gi'),
];

const STREET_TYPE = buildAlternation(
  'street st road rd avenue ave boulevard blvd lane ln crescent highway hwy parkway',
);
/** Street types that are also everyday words, so they need more context. */
const AMBIGUOUS_STREET_TYPE = buildAlternation(`
  Circle Close Court Ct Dr Drive Gardens Green Grove Hill Mews Parade Pl Place Rise Row Square Terrace Trail View Walk Way
`);
/** Words that show that the text before a street type is a sentence, not a street's name. */
const NON_NAME_WORD = buildAlternation(`
  a an the this that your his her their my our each every any and or then to at in on of off by for from with near
  up down along across over into onto before after until when is are am pm o['’]?clock
  sec(?:ond)?s? min(?:ute)?s? h(?:ou)?rs? times? steps? blocks? miles? met(?:er|re)s? yards? feet laps?
  cross(?:es|ing)? walk(?:s|ing)? watch practi[cs]e learn busy quiet side bike bus slow toy sesame
  morning afternoon evening quick short dog nature
`);
const NAME_WORD = String.raw`(?!${NON_NAME_WORD}\s)(?:[a-zà-ÿ'’-]+|\d+(?:st|nd|rd|th)|(?:[nsew]|st)\.)`;
const STREET_NAME = String.raw`(?:${NAME_WORD} +){1,3}`;
const NUMBERED_STREET_NAME = String.raw`(?<![:.])\b\d{1,5}[a-z]?,? +${STREET_NAME}`;
const ADDRESS_PATTERNS = [
  ...[
    String.raw`${NUMBERED_STREET_NAME}${STREET_TYPE}\b`,
    String.raw`${NUMBERED_STREET_NAME}${AMBIGUOUS_STREET_TYPE}(?= *(?:[,.\n]|$))`,
    String.raw`(?<=\b(?:at|to|from|is) )${NUMBERED_STREET_NAME}${AMBIGUOUS_STREET_TYPE}\b(?! (?:the|your|it|them)\b)`,
    String.raw`(?<=\b(?:on|at|to|in|along|down|onto|off|from|near) )${STREET_NAME}${STREET_TYPE}\b`,
  ].map((source) => new RegExp(source, 'gi')),
  new RegExp(String.raw`\b\d{1,5}[A-Za-z]?,? (?:[A-Z][a-z'’]+ ){1,3}${AMBIGUOUS_STREET_TYPE}\b`, 'g'),
  /\b(?!(?:The|Cross|Crossing|Busy|Sesame) )[A-Z][a-z'’]+ (?:Street|Road|Rd|Avenue|Ave|Boulevard|Blvd|Lane|Crescent)\b/g,
  // UK postcode, then US state and ZIP code.
  /\b[a-z]{1,2}\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2}\b/gi,
  /(?:\b[A-Z]{2}|(?<=, )[A-Za-z]{2}|\b[A-Z][a-z]+),? \d{5}(?:-\d{4})?\b(?! steps)/g,
  /\b(?:p\.? ?o\.? box|apartment|apt\.?|suite|flat|house number) ?#?\d+[a-z]?\b(?! (?:sec|min|times))/gi,
  /\b(?:address(?! (?:the|an?|it|them)\b)|post(?:al)? ?code|zip ?code|zip \d{5}|(?:lives?|living) at(?! home))\b/gi,
];

function findMatches(kind: PiiMatch['kind'], text: string, patterns: RegExp[]): LocatedMatch[] {
  return patterns.flatMap((pattern) =>
    Array.from(text.matchAll(pattern), (match) => ({ kind, text: match[0], index: match.index })),
  );
}

/** Detects "1 2 3 4 5 6 7" and "20-15-10-5". */
function isCountingSequence(digitGroups: string): boolean {
  const numbers = digitGroups.match(/\d+/g)?.map(Number) ?? [];
  const [first = 0, second = 0] = numbers;
  return (
    numbers.length > 3 &&
    first !== second &&
    numbers.every((value, index) => value === first + index * (second - first))
  );
}

function findPhoneNumbers(text: string): LocatedMatch[] {
  const maskMatch = (match: string): string => '_'.repeat(match.length);
  const maskedText = text.replace(CALENDAR_DATE, maskMatch).replace(CLOCK_TIME, maskMatch);
  return findMatches('phone', maskedText, [DIGIT_GROUPS]).filter(
    (match) =>
      (match.text.match(/\p{Nd}/gu) ?? []).length >= MIN_PHONE_DIGIT_COUNT &&
      !isCountingSequence(match.text) &&
      !TIME_OR_YEAR_RANGE.test(match.text),
  );
}

/** Returns the phone numbers, emails and addresses in `text`, in order. Of overlapping matches, the first is kept. */
export function findPiiMatches(text: string): PiiMatch[] {
  // NFKC maps full-width digits and no-break spaces to ASCII. Pasted text can hold invisible format characters.
  const normalizedText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const candidates = [
    ...findMatches('email', normalizedText, EMAIL_PATTERNS),
    ...findMatches('address', normalizedText, ADDRESS_PATTERNS),
    ...findPhoneNumbers(normalizedText),
  ].sort((first, second) => first.index - second.index || second.text.length - first.text.length);

  const matches: PiiMatch[] = [];
  let endIndex = 0;
  for (const { index, ...match } of candidates) {
    if (index < endIndex) continue;
    matches.push(match);
    endIndex = index + match.text.length;
  }
  return matches;
}
