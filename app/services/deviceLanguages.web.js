// expo-localization would also work out each locale's number formats, which delays the first screen.
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);
