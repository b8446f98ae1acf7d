/** Phones move a screen reader's focus into a modal view, and back, by themselves. */
export const useHeldFocus = () => undefined;
