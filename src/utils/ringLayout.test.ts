import { computeRingLayout, computeShareFrame } from './ringLayout';

const SHARE_COUNTS = Array.from({ length: 99 }, (_, index) => index + 2);

it.each([304, 340])('keeps adjacent nodes apart for 2 to 100 shares at %i points', (size) => {
  const overlappingCounts = SHARE_COUNTS.filter((shareCount) => {
    const layout = computeRingLayout(shareCount, size);
    const first = computeShareFrame(layout, 1, layout.nodeSize);
    const second = computeShareFrame(layout, 2, layout.nodeSize);
    return Math.hypot(first.left - second.left, first.top - second.top) <= layout.nodeSize;
  });

  expect(overlappingCounts).toEqual([]);
});

it('numbers the nodes of 30 shares, but not of 100, on the smallest phone', () => {
  expect(computeRingLayout(30, 304).areNodesNumbered).toBe(true);
  expect(computeRingLayout(100, 304).areNodesNumbered).toBe(false);
});

it('runs clockwise from share 1 at the top', () => {
  const layout = computeRingLayout(4, 300);

  expect(computeShareFrame(layout, 1, 0, 100)).toMatchObject({ left: 150, top: 50 });
  expect(computeShareFrame(layout, 2, 0, 100)).toMatchObject({ left: 250, top: 150 });
});
