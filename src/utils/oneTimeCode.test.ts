import { extractOneTimeCode } from './oneTimeCode';

it.each([
  ['12', '12'],
  ['123 456', '123456'],
  ['123-456', '123456'],
  ['From 8123: 045678 is your Zur code. It works for 5 minutes.', '045678'],
  ['የዙር ኮድዎ 045678 ነው። ለ5 ደቂቃ ያገለግላል።', '045678'],
])('reads %p as %p', (text, expected) => {
  expect(extractOneTimeCode(text)).toBe(expected);
});
