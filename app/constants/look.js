import { Platform, StyleSheet } from 'react-native';
import { PALETTES } from '../../rules/tokens';

export { RADIUS, SPACE, TOUCH_TARGET } from '../../rules/tokens';

export const COLUMN_WIDTH = 480;
export const TAB_BAR_HEIGHT = 64;

export const FONTS = { regular: 'ReadexPro400', semibold: 'ReadexPro600', bold: 'ReadexPro700' };

/** Body text doubles with the reader's text size. Headings grow less, as a phone's own do, so that words stay whole. */
export const MOST_GROWTH = { title: 1.4, heading: 1.65, bar: 1.3, body: 2 };

function typeStyle(weight, size, line, growth = MOST_GROWTH.body) {
  if (Platform.OS !== 'web') return { fontFamily: FONTS[weight], fontSize: size, lineHeight: line };
  // Phones scale text themselves; browsers scale only rem.
  const length = (points) => `min(${points / 16}rem, ${points * growth}px)`;
  return { fontFamily: `${FONTS[weight]}, system-ui, sans-serif`, fontSize: length(size), lineHeight: length(line) };
}

export const TYPE = StyleSheet.create({
  title: typeStyle('bold', 26, 36, MOST_GROWTH.title),
  heading: typeStyle('semibold', 19, 28, MOST_GROWTH.heading),
  bar: typeStyle('semibold', 19, 28, MOST_GROWTH.bar),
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
