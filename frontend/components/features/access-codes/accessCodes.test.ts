import { findCodeInMessage, formatCode, normalizeCode } from './accessCodes';

describe('normalizeCode', () => {
  it.each(['ACD346', 'acd346', ' acd 346 ', 'ACD-346', 'ACD–346', 'a c d 3 4 6.', 'ＡＣＤ３４６'])(
    'reads %j as ACD346',
    (text) => {
      expect(normalizeCode(text)).toBe('ACD346');
    },
  );
});

describe('formatCode', () => {
  it.each([
    ['ACD346', 'ACD-346'],
    ['ACDE3467', 'ACDE-3467'],
  ])('splits %s in half', (code, expectedText) => {
    expect(formatCode(code)).toBe(expectedText);
  });
});

describe('findCodeInMessage', () => {
  it.each([
    ['Here is the code: ACD-346, see you on Monday', 'ACD-346'],
    ['code ACD346', 'ACD346'],
    ['For MARTHA, enter ACD-346.', 'ACD-346'],
    ['Use ACD-346 THANKS', 'ACD-346'],
    ['Use ACD-346. Sam, 347-996-0100', 'ACD-346'],
    ['Use ACD-346. Sam, 07700 900123', 'ACD-346'],
  ])('finds the code in %j', (text, expectedCode) => {
    expect(findCodeInMessage(text, 6)).toBe(expectedCode);
  });

  it.each(['ACD-3', 'Please join me on Monday', 'Enter ACDE-3467 on the phone'])('returns null for %j', (text) => {
    expect(findCodeInMessage(text, 6)).toBeNull();
  });
});
