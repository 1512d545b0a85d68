/** The meaning of a color: paid, due, informative, overdue or none. */
export type Tone = 'primary' | 'gold' | 'info' | 'danger' | 'neutral';

/** A color of text and icons. A tone is legible on the page, on a card and on its own tint. */
export type ForegroundColor =
  | Tone
  | 'default'
  | 'muted'
  | 'accent'
  | 'onBrand'
  | 'onBrandMuted'
  | 'onGold'
  | 'onWhite'
  | 'highlight';

/** Colors of the green surfaces, which are the same in both color schemes. */
export const brandColors = {
  green: '#1A6B3C',
  deepGreen: '#0F3D24',
  gold: '#F5A623',
  red: '#D0021B',
  sage: '#7FA088',
  mint: '#EAF3DE',
  white: '#FFFFFF',
  raised: 'rgba(255, 255, 255, 0.12)',
  inset: 'rgba(0, 0, 0, 0.22)',
} as const;

export interface Theme {
  isDark: boolean;
  colors: Record<
    'page' | 'card' | 'subtle' | 'border' | 'divider' | 'disabled' | 'scrim' | 'shadow',
    string
  >;
  foreground: Record<ForegroundColor, string>;
  tones: Record<Tone, { solid: string; tint: string }>;
}

const brandForeground = {
  onBrand: brandColors.white,
  onBrandMuted: '#DCEAE0',
  onGold: brandColors.deepGreen,
  onWhite: brandColors.green,
  highlight: brandColors.gold,
};

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    page: '#F5F5F0',
    card: '#FFFFFF',
    subtle: '#EEEDE6',
    border: '#D3D1C7',
    divider: '#E6E4DC',
    disabled: '#E4E2D9',
    scrim: 'rgba(10, 24, 16, 0.55)',
    shadow: 'rgba(26, 26, 24, 0.16)',
  },
  foreground: {
    ...brandForeground,
    default: '#1A1A18',
    muted: '#6B6A64',
    accent: brandColors.green,
    primary: '#27500A',
    gold: '#854F0B',
    info: '#0C447C',
    danger: '#A32D2D',
    neutral: '#4A4A45',
  },
  tones: {
    primary: { solid: brandColors.green, tint: brandColors.mint },
    gold: { solid: brandColors.gold, tint: '#FFF3D4' },
    info: { solid: '#0055A5', tint: '#E6F1FB' },
    danger: { solid: brandColors.red, tint: '#FCEBEB' },
    neutral: { solid: '#8A8980', tint: '#EEEDE6' },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: '#111512',
    card: '#1B211D',
    subtle: '#262D28',
    border: '#343C36',
    divider: '#2B332D',
    disabled: '#2B332D',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.6)',
  },
  foreground: {
    ...brandForeground,
    default: '#F1F2EC',
    muted: '#A5AAA1',
    accent: '#8FD3A3',
    primary: '#A9DDB4',
    gold: '#FAC775',
    info: '#A8CDF2',
    danger: '#F7B1B1',
    neutral: '#C9CDC4',
  },
  // Solid tones are lighter than in the light theme, to keep 3:1 contrast against a dark card.
  tones: {
    primary: { solid: '#25834B', tint: '#1C3324' },
    gold: { solid: brandColors.gold, tint: '#3A2D12' },
    info: { solid: '#3D8BD4', tint: '#152C44' },
    danger: { solid: '#E5484D', tint: '#3F1C1C' },
    neutral: { solid: '#7C837A', tint: '#262D28' },
  },
};
