import { emailCodeSchema, emailSchema, newPasswordSchema } from './accountSchemas';

describe('emailSchema', () => {
  it.each([
    [' Sam@Example.COM ', 'sam@example.com'],
    ['sam+school@bücher.example', 'sam+school@bücher.example'],
  ])('normalizes %j', (input, expectedEmail) => {
    expect(emailSchema.parse(input)).toBe(expectedEmail);
  });

  it.each(['', 'sam', 'sam@example', 'sam smith@example.com'])('rejects %j', (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});

describe('emailCodeSchema', () => {
  it.each(['012345', ' 012 345\n', '012-345', '０１２３４５'])('reads %j as 012345', (input) => {
    expect(emailCodeSchema.parse(input)).toBe('012345');
  });

  it.each(['12345', '1234567', 'abcdef'])('rejects %j', (input) => {
    expect(emailCodeSchema.safeParse(input).success).toBe(false);
  });
});

describe('newPasswordSchema', () => {
  it('keeps surrounding spaces', () => {
    expect(newPasswordSchema.parse(' sixsix ')).toBe(' sixsix ');
  });

  it('counts an emoji as one character', () => {
    expect(newPasswordSchema.safeParse('🦊'.repeat(7)).success).toBe(false);
  });
});
