import { brandColors, darkTheme, lightTheme, type Tone } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const TONES: Tone[] = ['primary', 'gold', 'info', 'danger', 'neutral'];

/** Relative luminance of a `#RRGGBB` color, as WCAG 2 defines it. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, foreground, tones }) => {
  it.each(TONES)('keeps %s text legible on its tint', (tone) => {
    expect(computeContrast(foreground[tone], tones[tone].tint)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it.each(['page', 'card', 'subtle'] as const)('keeps muted text legible on %s', (surface) => {
    expect(computeContrast(foreground.muted, colors[surface])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it('keeps the label of a primary button legible', () => {
    expect(computeContrast(foreground.onBrand, tones.primary.solid)).toBeGreaterThan(
      MIN_TEXT_CONTRAST,
    );
  });

  it('keeps muted text legible on the header', () => {
    expect(computeContrast(foreground.onBrandMuted, brandColors.green)).toBeGreaterThan(
      MIN_TEXT_CONTRAST,
    );
  });
});
