import { hasLockTimeoutElapsed } from './lockTimeout';

const START = { wallTime: 1_800_000_000_000, monotonicTime: 1_000 };

it.each([
  ['just under 5 minutes', 299, 299, false],
  ['exactly 5 minutes', 300, 300, true],
  ['an hour of deep sleep', 3_600, 20, true],
  ['an hour with the wall clock moved back to the start', 0, 3_600, true],
  ['a minute with the wall clock moved back a day', -86_400, 60, true],
  ['a minute with a 2-second clock correction', 58, 60, false],
])(
  'after %s (wall %i s, monotonic %i s) returns %p',
  (_name, wallSeconds, monotonicSeconds, expected) => {
    const end = {
      wallTime: START.wallTime + wallSeconds * 1000,
      monotonicTime: START.monotonicTime + monotonicSeconds * 1000,
    };

    expect(hasLockTimeoutElapsed(START, end)).toBe(expected);
  },
);
