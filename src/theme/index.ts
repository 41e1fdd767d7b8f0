import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

/** Colours that are the same in both schemes, because they lie on gradients, tints or photos. */
const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  /** The outline of the artwork, and the text on `amber` and on the tints. */
  navy: '#1F2A56',
  /** The text on `white`. */
  teal: '#006F83',
  amber: '#FFC247',
  sparkle: '#FFE066',
  /** A translucent panel on a gradient. */
  glass: 'rgba(255, 255, 255, 0.12)',
  scrim: 'rgba(4, 6, 12, 0.62)',
  badge: '#D32F2F',
  keyPill: '#FFFBE6',
  keyPillBorder: '#FFE066',
  keyPillText: '#6B4A00',
};

const lightColors = {
  ...fixedColors,
  background: '#ECEFF4',
  card: '#FFFFFF',
  header: '#B2DFDB',
  tabBar: '#E8F5E9',
  /** The selected tab or segment. */
  raised: '#FFFFFF',
  /** The track of a segmented control. */
  track: '#D9EFED',
  text: '#222222',
  textSecondary: '#5B6470',
  divider: '#DDE2EA',
  fieldBorder: '#7C8693',
  primary: '#006F83',
  onPrimary: '#FFFFFF',
  primarySoft: '#E0F2F1',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerSoft: '#FDECEA',
  success: '#17692E',
  successSoft: '#E0F6E6',
  warning: '#6B4A00',
  warningSoft: '#FFF1D0',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...fixedColors,
  background: '#191C1F',
  card: '#22272E',
  header: '#1B3A3C',
  tabBar: '#22272E',
  raised: '#343C46',
  track: '#12282A',
  text: '#FFFFFF',
  textSecondary: '#A9B1BC',
  divider: '#343A42',
  fieldBorder: '#7C8693',
  primary: '#4DD0E1',
  onPrimary: '#10262A',
  primarySoft: '#17383D',
  danger: '#FF9C94',
  onDanger: '#3A0B08',
  dangerSoft: '#442523',
  success: '#84DDA0',
  successSoft: '#1D3A28',
  warning: '#FFD67A',
  warningSoft: '#3E3216',
};

export type Theme = { colorScheme: ColorScheme; colors: Colors };

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const tones: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'background' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

/** Grounds for artwork. They stay light in the dark scheme, so that the navy outline shows. */
export const tints = {
  mint: '#E6F5E9',
  amber: '#FFF1D0',
  sky: '#E1F1FD',
  coral: '#FFE9E4',
  lilac: '#F2E4F6',
};
export type Tint = keyof typeof tints;

export const gradients = {
  balance: ['#007C91', '#3F3BC4'],
  payButton: ['#00939F', '#006F83'],
  paymentComplete: ['#00806F', '#006F83', '#3F3BC4'],
  sunset: ['#3B3F9F', '#744AA5', '#FFA07A'],
  night: ['#2B3172', '#4A3FA8', '#1F2A56'],
} as const;
export type GradientName = keyof typeof gradients;

/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(31, 42, 86, 0.06)',
  raised: '0 3px 8px rgba(63, 59, 196, 0.28)',
  floating: '0 8px 20px rgba(63, 59, 196, 0.26)',
  keyPill: '0 0 8px rgba(255, 214, 51, 0.5)',
};

export const spacing = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, xxl: 32 };

export const radii = { field: 12, button: 14, card: 16, chip: 20, round: 999 };

export const sizes = { touchTarget: 44, button: 56, tabBarOverhang: 22 };

export const typography = {
  display: { fontSize: 34, lineHeight: 44, fontWeight: '700' },
  headline: { fontSize: 26, lineHeight: 35, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  bodyBold: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryBold: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionBold: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
