import { extractJoinCode } from './joinCode';

it.each([
  'K7M2QX',
  ' k7m-2qx ',
  'K7M 2QX',
  'zur://join/K7M2QX',
  'Join "Bole Traders" on Zur: https://zur.example/join/K7M2QX. See you there',
])('extracts the code from "%s"', (text) => {
  expect(extractJoinCode(text)).toBe('K7M2QX');
});
