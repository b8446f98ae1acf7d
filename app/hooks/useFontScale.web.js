const USUAL_REM = 16;

// React Native for Web always reports 1.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

export const useFontScale = () => scale;
