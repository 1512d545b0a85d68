import { parseApiBaseUrl } from './parseApiBaseUrl';

it('removes the trailing slash', () => {
  expect(parseApiBaseUrl('https://api.example.com/', { isHttpAllowed: false })).toBe(
    'https://api.example.com',
  );
});

it('accepts plain HTTP in development', () => {
  expect(parseApiBaseUrl('http://127.0.0.1:8080', { isHttpAllowed: true })).toBe(
    'http://127.0.0.1:8080',
  );
});

it.each(['http://api.example.com', 'api.example.com', '', undefined])(
  'refuses %p in a release',
  (value) => {
    expect(() => parseApiBaseUrl(value, { isHttpAllowed: false })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https:// address',
    );
  },
);
