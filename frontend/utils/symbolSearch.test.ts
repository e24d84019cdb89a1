import { searchSymbols } from './symbolSearch';

describe('searchSymbols', () => {
  it.each([
    ['Brush your teeth', 'brush-teeth'],
    ['  BRUSH   teeth! ', 'brush-teeth'],
    ['cookies', 'cookie'],
    ['popc', 'popcorn'],
  ])('ranks the best match for "%s" first', (query, expectedId) => {
    expect(searchSymbols(query)[0]).toBe(expectedId);
  });

  it.each([
    ['tap', 'turn-on-water'],
    ['loo', 'sit-on-toilet'],
    ['telly', 'television'],
    ['biscuit', 'cookie'],
  ])('knows the British word "%s"', (query, expectedId) => {
    expect(searchSymbols(query)).toContain(expectedId);
  });

  it.each([
    ['sandwiches', 'sandwich'],
    ['buses', 'bus'],
    ['puppies', 'puppy'],
    ['eating', 'eat'],
    ['hugging', 'hug'],
    ['wiping', 'wipe'],
  ])('finds for "%s" the best match of "%s"', (query, baseForm) => {
    expect(searchSymbols(query)).toContain(searchSymbols(baseForm)[0]);
  });

  it('reads a query of one stop word as a prefix', () => {
    expect(searchSymbols('to')).toContain('sit-on-toilet');
  });

  it('ignores a word that no symbol has', () => {
    expect(searchSymbols('zzyzx popcorn')[0]).toBe('popcorn');
  });

  it.each(['', 'zzyzx', '(.*', '顔'])('finds nothing for "%s"', (query) => {
    expect(searchSymbols(query)).toEqual([]);
  });
});
