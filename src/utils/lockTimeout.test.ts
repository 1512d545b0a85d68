import { checkLockTimeout } from './lockTimeout';

const START = { wallTime: 1_800_000_000_000, monotonicTime: 1_000 };

it.each([
  ['just under 5 minutes', 299, 299, 'notElapsed'],
  ['a minute with 50 ms between the readings', 60.05, 60, 'notElapsed'],
  ['exactly 5 minutes', 300, 300, 'elapsed'],
  ['an hour of sleep', 3_600, 20, 'elapsed'],
  ['an hour awake with the wall clock moved back to the start', 0, 3_600, 'elapsed'],
  ['sleep with the wall clock at 2 minutes after the start', 120, 20, 'unknown'],
  ['sleep with the wall clock a second ahead of the monotonic one', 21, 20, 'unknown'],
  ['sleep with the wall clock a second behind the monotonic one', 19, 20, 'unknown'],
  ['a minute with the wall clock moved back a day', -86_400, 60, 'unknown'],
])(
  'after %s (wall %d s, monotonic %d s) returns %s',
  (_name, wallSeconds, monotonicSeconds, expected) => {
    const end = {
      wallTime: START.wallTime + wallSeconds * 1000,
      monotonicTime: START.monotonicTime + monotonicSeconds * 1000,
    };

    expect(checkLockTimeout(START, end)).toBe(expected);
  },
);
