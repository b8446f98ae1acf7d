const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@notifee',
  '@legendapp',
  'standard-navigation',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['hermes', 'renders', 'setup', 'layout'].map((name) => `<rootDir>/testing/${name}.js`),
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
  })),
};
