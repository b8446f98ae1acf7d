// Takes from the tests' engine what a phone's cannot be relied on to have, so that libraries run without it too.
import lacks from './hermesLacks.json';

for (const [path, names] of Object.entries(lacks)) {
  const owner = path.split('.').reduce((found, key) => found[key], globalThis);
  for (const name of names) delete owner[name];
}
