/** The design tokens that the app and the console share. LOOK.md says how they are used. */
export const PALETTES = {
  day: {
    ground: '#EEF1F4',
    card: '#FFFFFF',
    hairline: '#D9DEE5',
    outline: '#838D9C',
    text: '#0E1116',
    muted: '#3D4552',
    faint: '#5C6675',
    accent: '#007780',
    accentSoft: '#D9F4F6',
    onGradient: '#FFFFFF',
    danger: '#B3261E',
    dangerSoft: '#FCE8E6',
    urgent: '#8F4300',
    urgentSoft: '#FFE9D2',
    buttonGradient: ['#007780', '#0B6FA8'],
    ringGradient: ['#00C2CB', '#3DA9FF'],
  },
  night: {
    ground: '#0B0B12',
    card: '#181822',
    hairline: '#2C2C3A',
    outline: '#666A7E',
    text: '#FFFFFF',
    muted: '#CFD1DB',
    faint: '#A3A7B8',
    accent: '#FF5CBA',
    accentSoft: '#3A1730',
    onGradient: '#FFFFFF',
    danger: '#FF8A80',
    dangerSoft: '#3A1A1C',
    urgent: '#FFB86B',
    urgentSoft: '#3A2812',
    buttonGradient: ['#D11A86', '#7A3FF2'],
    ringGradient: ['#FF3DAD', '#8A4BFF', '#3DA9FF'],
  },
};

export const RADIUS = { sm: 10, md: 16, lg: 22, xl: 28, pill: 999 };
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const TOUCH_TARGET = 44;
