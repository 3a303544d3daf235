import {
  parseEmail,
  parseInteger,
  parseMoney,
  parsePhone,
  parseSignInCode,
  parseZip,
} from '../../src/utils/parsers';

describe('parseInteger', () => {
  it.each([
    ['2,400', 2400],
    ['2400 hd', 2400],
    [' 2400 head ', 2400],
    ['100,000', 100000],
    ['50 lbs.', 50],
  ])('parses %j as %d', (text, value) => {
    expect(parseInteger(text)).toEqual({ value });
  });

  it.each([
    ['2.400', /period/],
    ['24,00', /comma/],
    ['2400-2500', /range/],
    ['2400 to 2500', /range/],
    ['-5', /negative/],
    ['many', /digits/],
  ])('names the cause of refusing %j', (text, cause) => {
    expect(parseInteger(text)).toEqual({ error: expect.stringMatching(cause) });
  });
});

describe('parseMoney', () => {
  it.each([
    ['$42.50', 4250],
    ['42.5', 4250],
    ['$1,250', 125000],
    ['19.99', 1999],
    ['.75', 75],
    ['0', 0],
  ])('parses %j as %d cents', (text, value) => {
    expect(parseMoney(text)).toEqual({ value });
  });

  it.each([
    ['42,50', /comma/],
    ['1.250', /two digits/],
    ['$40-$45', /range/],
    ['-3', /negative/],
    ['.', /dollars/],
    ['call me', /dollars/],
  ])('names the cause of refusing %j', (text, cause) => {
    expect(parseMoney(text)).toEqual({ error: expect.stringMatching(cause) });
  });
});

describe('parseZip', () => {
  it.each([
    ['50010-1234', '50010'],
    ['50010 ', '50010'],
    ['00501', '00501'],
  ])('parses %j as %j', (text, value) => {
    expect(parseZip(text)).toEqual({ value });
  });

  it.each(['5001', '500100', 'Ames'])('refuses %j', (text) => {
    expect(parseZip(text)).toEqual({ error: 'ZIP code must be 5 digits' });
  });
});

describe('parseEmail', () => {
  it('trims and lowercases the address', () => {
    expect(parseEmail(' Grower@Example.COM ')).toEqual({ value: 'grower@example.com' });
  });

  it.each(['grower', 'grower@example', 'grower@example,com', 'a b@example.com'])(
    'refuses %j',
    (text) => {
      expect(parseEmail(text)).toHaveProperty('error');
    },
  );
});

describe('parseSignInCode', () => {
  it('removes the space of a pasted code', () => {
    expect(parseSignInCode('123 456')).toEqual({ value: '123456' });
  });

  it('refuses five digits', () => {
    expect(parseSignInCode('12345')).toEqual({ error: 'The code has 6 digits' });
  });
});

describe('parsePhone', () => {
  it.each(['5155550123', '515.555.0123', '+1 (515) 555-0123'])('normalizes %j', (text) => {
    expect(parsePhone(text)).toEqual({ value: '(515) 555-0123' });
  });

  it('refuses a number without an area code', () => {
    expect(parsePhone('555-0123')).toEqual({ error: expect.stringMatching(/area code/) });
  });
});
