import vectors from '../../server/tests/fixtures/inputs.json';
import { formatPhone, parsePhone } from './phone';

it.each(vectors.phoneNumbers)('reads "$input" as the vectors specify', ({ input, ...vector }) => {
  const result = parsePhone(input);

  expect(result.isValid ? { expected: result.value } : { expectedError: result.code }).toEqual(
    vector,
  );
});

it('refuses letters', () => {
  expect(parsePhone('09112345O7')).toEqual({ isValid: false, code: 'phone_invalid' });
});

it('groups the digits of a number for reading', () => {
  expect(formatPhone('+251911234567')).toBe('+251 91 123 4567');
});
