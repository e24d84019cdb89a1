import { cardTextSchema, findTextError, hasMultipleActions } from './routineRules';

describe('hasMultipleActions', () => {
  it.each([
    'Wash and dry',
    'Wash AND dry',
    'Wash, dry',
    'Wash,dry',
    'Wash; dry',
    'Wash & dry',
    'Wash then dry',
    'Count to 3, jump',
  ])('warns about "%s"', (text) => {
    expect(hasMultipleActions(text)).toBe(true);
  });

  it.each([
    'Wash your hands',
    'Eat a sandwich',
    'Hug Andy',
    'Hug André',
    'Count to 1,000',
    'Sit down,',
    'And sit',
    'Then sit',
    'Eat M&Ms',
    '',
  ])('accepts "%s"', (text) => {
    expect(hasMultipleActions(text)).toBe(false);
  });
});

describe('card text', () => {
  it.each([
    ['   ', 'Write what to do, like “Wash your face”.'],
    ['a'.repeat(31), 'Use 30 characters or fewer.'],
    [` ${'🧼'.repeat(30)} `, undefined],
  ])('"%s" has the error %s', (text, expectedError) => {
    expect(findTextError(cardTextSchema, text)).toBe(expectedError);
  });
});
