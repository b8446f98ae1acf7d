/** Tabs between Here and Settings: `{ name, component, path, icon, labelKey, useBadge? }`. */
export const conversationTabs = [];

/** Screens above the tabs: `{ name, component, path, options? }`. */
export const conversationScreens = [];
