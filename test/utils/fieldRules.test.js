import {
  applyFieldRules,
  createIntegerRule,
  createMoneyRule,
  createRequiredRule,
  createTextRule,
} from '../../src/utils/fieldRules';

it('gives null for an empty optional field', () => {
  expect(createTextRule()('  ')).toEqual({ value: null });
});

it('gives the required message for an empty required field', () => {
  expect(createTextRule({ required: 'Enter a name' })('  ')).toEqual({ error: 'Enter a name' });
});

it('counts an emoji as one character', () => {
  expect(createTextRule({ maxLength: 2 })('🐖🐖')).toEqual({ value: '🐖🐖' });
});

it('states both lengths for text over maxLength', () => {
  expect(createTextRule({ maxLength: 2 })('abc')).toEqual({
    error: 'Keep it to 2 characters (now 3)',
  });
});

it.each([
  ['0', { error: 'Enter 1 or more' }],
  ['1', { value: 1 }],
  ['100,000', { value: 100000 }],
  ['100,001', { error: 'Enter 100,000 or less' }],
])('applies inclusive integer limits to %j', (text, expectedResult) => {
  expect(createIntegerRule({ minimum: 1, maximum: 100000 })(text)).toEqual(expectedResult);
});

it('states a money limit in dollars', () => {
  expect(createMoneyRule({ maximum: 100000 })('1,000.01')).toEqual({
    error: 'Enter $1,000 or less',
  });
});

it('refuses an empty multiple choice', () => {
  expect(createRequiredRule('Choose one')([])).toEqual({ error: 'Choose one' });
});

it('passes the parsed values to the cross-field validation', () => {
  const validate = jest.fn();

  applyFieldRules({ headCount: '2,400', tags: [] }, { headCount: createIntegerRule() }, validate);

  expect(validate).toHaveBeenCalledWith({ headCount: 2400, tags: [] });
});
