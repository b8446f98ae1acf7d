import { useFontScale } from './useFontScale';

const LARGE_FROM = 1.5;

/** Whether the reader's text is so large that decoration beside it should give way. */
export const useLargeText = () => useFontScale() >= LARGE_FROM;
