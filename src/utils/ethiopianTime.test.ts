import { toEthiopianTime } from './ethiopianTime';

describe('toEthiopianTime', () => {
  it.each([
    ['00:00', '6:00', 'night'],
    ['06:00', '12:00', 'morning'],
    ['08:05', '2:05', 'morning'],
    ['14:30', '8:30', 'afternoon'],
    ['18:00', '12:00', 'evening'],
    ['23:59', '5:59', 'evening'],
  ])('reads %s as %s in the %s', (input, time, period) => {
    expect(toEthiopianTime(input)).toEqual({ time, period });
  });
});
