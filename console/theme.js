import { PALETTES, RADIUS, SPACE, TOUCH_TARGET } from '../rules/tokens.js';

/** Gives the stylesheet the product's tokens as CSS variables. */
export function applyTokens({ style }) {
  const { day, night } = PALETTES;
  const { buttonGradient, ringGradient, ...colours } = day;
  const set = (name, light, dark) => style.setProperty(`--${name}`, `light-dark(${light}, ${dark})`);
  for (const name of Object.keys(colours)) set(name, day[name], night[name]);
  buttonGradient.forEach((stop, index) => set(`button-${index}`, stop, night.buttonGradient[index]));
  style.setProperty('--touch', `${TOUCH_TARGET}px`);
  for (const [name, size] of Object.entries(RADIUS)) style.setProperty(`--radius-${name}`, `${size}px`);
  for (const [name, size] of Object.entries(SPACE)) style.setProperty(`--space-${name}`, `${size}px`);
}
