import { Platform, StyleSheet } from 'react-native';
import { PALETTES } from '../../rules/tokens';

export { RADIUS, SPACE, TOUCH_TARGET } from '../../rules/tokens';

export const COLUMN_WIDTH = 480;
export const TAB_BAR_HEIGHT = 64;

export const FONTS = { regular: 'ReadexPro400', semibold: 'ReadexPro600', bold: 'ReadexPro700' };

/** A length that grows with the reader's text size. Phones scale text themselves; browsers scale only rem. */
const textLength = (points) => (Platform.OS === 'web' ? `${points / 16}rem` : points);

const typeStyle = (weight, size, line) => ({
  fontFamily: Platform.OS === 'web' ? `${FONTS[weight]}, system-ui, sans-serif` : FONTS[weight],
  fontSize: textLength(size),
  lineHeight: textLength(line),
});

export const TYPE = StyleSheet.create({
  title: typeStyle('bold', 26, 36),
  heading: typeStyle('semibold', 19, 28),
  strong: typeStyle('semibold', 15, 23),
  body: typeStyle('regular', 15, 23),
  // Safari zooms the page in on any smaller field.
  input: typeStyle('regular', 16, 24),
  small: typeStyle('regular', 13, 20),
  label: typeStyle('semibold', 12, 18),
  caption: typeStyle('regular', 12, 18),
});

const EVERY_LOOK = {
  scrim: 'rgba(5, 6, 12, 0.6)',
  shade: 'rgba(0, 0, 0, 0.26)',
  black: '#000000',
  white: '#FFFFFF',
  ink: PALETTES.day.text,
  badge: '#C62828',
  initials: ['#B4532A', '#3D5FC4', '#7A3FF2', '#0F7B5A', '#B02E5C', '#0B6FA8', '#8A5A00'],
};

export const LOOKS = {
  day: {
    night: false,
    colors: { ...PALETTES.day, ...EVERY_LOOK, sky: ['#4A98D9', '#A8D3EE', '#F6E7C8'], orb: '#FFF6DA' },
    card: { backgroundColor: PALETTES.day.card, boxShadow: '0 4px 14px rgba(14, 17, 22, 0.07)' },
    floating: { boxShadow: '0 6px 20px rgba(14, 17, 22, 0.2)' },
    glow: { boxShadow: '0 0 44px 6px rgba(0, 194, 203, 0.35)' },
    halo: { boxShadow: '0 0 32px 14px rgba(255, 214, 130, 0.7)' },
  },
  night: {
    night: true,
    colors: { ...PALETTES.night, ...EVERY_LOOK, sky: ['#0D0F2B', '#1B1540', '#2D1A52'], orb: '#ECEBFF' },
    card: { backgroundColor: PALETTES.night.card, borderWidth: 1, borderColor: PALETTES.night.hairline },
    floating: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.55)' },
    glow: { boxShadow: '0 0 44px 6px rgba(255, 61, 173, 0.3)' },
    halo: {},
  },
};
