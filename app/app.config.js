const path = require('node:path');

// Notifee ships its Android core as a Maven folder inside its package.
const NOTIFEE_MAVEN = path.join(path.dirname(require.resolve('@notifee/react-native/package.json')), 'android/libs');

function readServer(setting) {
  if (!setting) return null;
  if (!/^https?:\/\/[^/?#\s]+\/?$/.test(setting)) {
    throw new Error(`HENA_URL must be the server's address alone, like https://hena.example.com, not "${setting}".`);
  }
  return new URL(setting);
}

/** Lets the mailed link open the app. Both systems do that only for https. */
const signInLinks = ({ ios, android }, { hostname }) => ({
  ios: { ...ios, associatedDomains: [`applinks:${hostname}`] },
  android: {
    ...android,
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: hostname, path: '/sign-in' }],
      },
    ],
  },
});

/** Adds to app.json what depends on the HENA_URL setting and on this computer. */
module.exports = ({ config }) => {
  const server = readServer(process.env.HENA_URL);
  const android = { extraMavenRepos: [NOTIFEE_MAVEN], usesCleartextTraffic: server?.protocol === 'http:' };
  return {
    ...config,
    ...(server?.protocol === 'https:' && signInLinks(config, server)),
    extra: { serverUrl: server?.origin },
    plugins: [...config.plugins, ['expo-build-properties', { android }]],
  };
};
