import { type DueRound, groupIntoSections, mergeDueRounds, preselectDueNow } from './dueRounds';

function createRound(roundId: string, overrides: Partial<DueRound> = {}): DueRound {
  return {
    roundId,
    groupName: 'Merkato Traders',
    roundNumber: 1,
    dueDate: '2027-03-01',
    daysUntilDue: 0,
    amount: 500,
    balance: 500,
    dueIds: [`${roundId}-due`],
    hasPendingPayment: false,
    ...overrides,
  };
}

describe('mergeDueRounds', () => {
  it('sums the adjacent parts of a round', () => {
    const parts = [
      createRound('a', { dueIds: ['1'], balance: 200, hasPendingPayment: true }),
      createRound('a', { dueIds: ['2'] }),
      createRound('b'),
    ];
    expect(mergeDueRounds(parts)).toEqual([
      createRound('a', { dueIds: ['1', '2'], amount: 1000, balance: 700, hasPendingPayment: true }),
      createRound('b'),
    ]);
  });
});

describe('groupIntoSections', () => {
  it('omits a section without rounds', () => {
    const rounds = [createRound('a', { daysUntilDue: -1 }), createRound('b', { daysUntilDue: 1 })];
    expect(groupIntoSections(rounds).map(({ key }) => key)).toEqual(['overdue', 'upcoming']);
  });
});

describe('preselectDueNow', () => {
  it('ends at the first upcoming round', () => {
    const rounds = [-1, 0, 1].map((daysUntilDue) =>
      createRound(`${daysUntilDue}`, { daysUntilDue }),
    );
    expect(preselectDueNow(rounds)).toEqual({ roundIds: new Set(['-1', '0']), isComplete: true });
  });

  it('is incomplete while every round is due now', () => {
    expect(preselectDueNow([createRound('a')]).isComplete).toBe(false);
  });

  it('skips a round with a pending payment', () => {
    const rounds = [createRound('a', { hasPendingPayment: true }), createRound('b')];
    expect(preselectDueNow(rounds).roundIds).toEqual(new Set(['b']));
  });

  it('ends before the round that would exceed 2,000 dues', () => {
    const dueIds = Array.from({ length: 100 }, String);
    const rounds = Array.from({ length: 30 }, (_, index) => createRound(`${index}`, { dueIds }));
    const { roundIds, isComplete } = preselectDueNow(rounds);
    expect([roundIds.size, isComplete]).toEqual([20, true]);
  });
});
