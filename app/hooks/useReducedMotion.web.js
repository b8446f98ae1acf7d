// Reanimated's own would put the whole of that library into the first download.
const preference = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => preference.matches;
