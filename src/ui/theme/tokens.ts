import type { TextStyle } from 'react-native';

const light = {
  ground: '#F6F6F3',
  surface: '#FFFFFF',
  sunken: '#ECECE8',
  ink: '#1C1D21',
  onInk: '#FFFFFF',
  muted: '#5D6069',
  line: '#E1E1DC',
  outline: '#898C94',
  accent: '#FFDD3C',
  accentSoft: '#FFF2B0',
  highlighter: '#FFE880',
  onAccent: '#1C1D21',
  good: '#146C43',
  goodSoft: '#DDF3E6',
  caution: '#855400',
  cautionSoft: '#FDEFD2',
  bad: '#B92B26',
  badSoft: '#FDE7E4',
  scrim: 'rgba(19, 20, 23, 0.45)',
};

export type Colours = typeof light;

const dark: Colours = {
  ground: '#131417',
  surface: '#1D1F23',
  sunken: '#2B2D33',
  ink: '#F2F2EF',
  onInk: '#131417',
  muted: '#A6A9B2',
  line: '#33363C',
  outline: '#7C808A',
  accent: '#F5D547',
  accentSoft: '#3B3517',
  highlighter: '#F5D547',
  onAccent: '#1C1D21',
  good: '#6FD6A0',
  goodSoft: '#17352A',
  caution: '#F2BD62',
  cautionSoft: '#3B2E15',
  bad: '#FF958C',
  badSoft: '#41201F',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const COLOURS = { light, dark };
export type Scheme = keyof typeof COLOURS;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { cell: 4, control: 10, card: 14, sheet: 20, round: 999 } as const;
export const TOUCH_TARGET = 44;
/** How far text grows in a bar that never scrolls away, and so takes room from every screen. */
export const BAR_TEXT_SCALE = 1.3;

export const typography = {
  figure: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;
