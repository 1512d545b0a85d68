import vectors from '../../server/tests/fixtures/inputs.json';
import { formatAmount, parseAmount } from './money';

describe('parseAmount', () => {
  it.each(vectors.amounts)('reads "$input" as the vectors specify', ({ input, ...vector }) => {
    const result = parseAmount(input);

    expect(result.isValid ? { expected: result.value } : { expectedError: result.code }).toEqual(
      vector,
    );
  });

  it.each([
    ['', 'amount_invalid'],
    ['ብር', 'amount_invalid'],
    ['.', 'amount_invalid'],
    ['0.00', 'amount_not_positive'],
    ['0,500', 'amount_ambiguous'],
    ['1,50,000', 'amount_ambiguous'],
    ['9'.repeat(20), 'amount_too_large'],
  ])('refuses "%s" with %s', (input, code) => {
    expect(parseAmount(input)).toEqual({ isValid: false, code });
  });
});

describe('formatAmount', () => {
  it.each([
    ...vectors.formattedAmounts,
    { input: 0, expected: '0' },
    { input: -80000, expected: '-800' },
    { input: 10_000_000_000, expected: '100,000,000' },
  ])('formats $input santim as $expected', ({ input, expected }) => {
    expect(formatAmount(input)).toBe(expected);
  });
});
