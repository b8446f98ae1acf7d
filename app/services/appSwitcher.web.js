/** A page has no say in its browser's tab previews. */
export function hideFromAppSwitcher() {}
