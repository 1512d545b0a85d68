import { selectColumnLayout } from './useColumnLayout';

describe('selectColumnLayout', () => {
  it('uses equal columns when every content fits its column', () => {
    expect(selectColumnLayout([60, 80, 50], 300)).toBe('equal');
  });

  it('fits the columns to their content when one exceeds an equal column', () => {
    expect(selectColumnLayout([40, 140, 96], 300)).toBe('fitted');
  });

  it('stacks the columns when their content and gaps exceed rowWidth', () => {
    expect(selectColumnLayout([40, 140, 97], 300)).toBe('stacked');
  });
});
