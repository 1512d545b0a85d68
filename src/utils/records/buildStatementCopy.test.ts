import type { LedgerItem, LedgerPage } from '@/api/generated/types.gen';
import { i18n } from '@/i18n';

import { buildStatementCopy, selectPeriodItems } from './buildStatementCopy';

const PERIOD = { from: '2027-03-02', to: '2027-03-03' };
const TOTALS = { paidAmount: 0, deductedAmount: 0, receivedAmount: 0, refundedAmount: 0 };

function buildItem(occurredAt: string, overrides: Partial<LedgerItem> = {}): LedgerItem {
  return {
    id: occurredAt,
    kind: 'payment',
    status: 'confirmed',
    occurredAt,
    amount: 50_000,
    refundAmount: 0,
    payoutId: null,
    groupId: null,
    groupName: null,
    roundNumber: null,
    receiptId: null,
    receiptNumber: 'ZUR-000001',
    lines: [],
    ...overrides,
  };
}

function buildPages(items: LedgerItem[], nextCursor: string | null): LedgerPage[] {
  return [{ items, nextCursor, totals: TOTALS }];
}

describe('selectPeriodItems', () => {
  it('includes both ends of the period in Addis Ababa time', () => {
    const items = [
      '2027-03-03T21:00:00Z',
      '2027-03-03T20:59:59Z',
      '2027-03-01T21:00:00Z',
      '2027-03-01T20:59:59Z',
    ].map((instant) => buildItem(instant));

    expect(selectPeriodItems(buildPages(items, 'cursor'), PERIOD)).toEqual(items.slice(1, 3));
  });

  it('returns null when the next page could hold items of the period', () => {
    const pages = buildPages([buildItem('2027-03-02T09:00:00Z')], 'cursor');

    expect(selectPeriodItems(pages, PERIOD)).toBeNull();
  });

  it('omits items that are not confirmed', () => {
    const pages = buildPages([buildItem('2027-03-02T09:00:00Z', { status: 'failed' })], null);

    expect(selectPeriodItems(pages, PERIOD)).toEqual([]);
  });
});

describe('buildStatementCopy', () => {
  it('lists overpayments and payouts oldest first, with their signs', () => {
    const items = [
      buildItem('2027-03-03T09:00:00Z', { kind: 'payout', groupName: 'Bole', roundNumber: 2 }),
      buildItem('2027-03-02T09:00:00Z', { refundAmount: 50_000 }),
    ];

    const copy = buildStatementCopy(i18n.t, 'Selam', PERIOD, { items, updatedAt: 0 });

    expect(copy.table?.rows).toEqual([
      ['2 Mar 2027', 'ZUR-000001', 'Payment', 'Paid above your dues', '-500'],
      ['3 Mar 2027', 'ZUR-000001', 'Payout', 'Bole · Round 2', '+500'],
    ]);
  });
});
