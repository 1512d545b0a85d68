import { resolvePeriod, setPeriodEnd } from './periods';

describe('resolvePeriod', () => {
  it.each([
    ['thisMonth', '2027-03-31', '2027-03-01', '2027-03-31'],
    ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
    ['lastMonth', '2027-01-10', '2026-12-01', '2026-12-31'],
    ['lastThreeMonths', '2027-01-10', '2026-11-01', '2027-01-10'],
    ['thisYear', '2027-06-15', '2027-01-01', '2027-06-15'],
  ] as const)('resolves %s on %s to %s through %s', (preset, today, from, to) => {
    expect(resolvePeriod(preset, today)).toEqual({ from, to });
  });
});

describe('setPeriodEnd', () => {
  const period = { from: '2027-01-05', to: '2027-01-10' };

  it('keeps the other end while the order holds', () => {
    expect(setPeriodEnd(period, 'from', '2027-01-01')).toEqual({ ...period, from: '2027-01-01' });
  });

  it('moves from back when to is set before it', () => {
    expect(setPeriodEnd(period, 'to', '2027-01-02')).toEqual({
      from: '2027-01-02',
      to: '2027-01-02',
    });
  });
});
