import { readConfig } from '../config.js';
import { SAMPLE_MODERATOR } from '../demo/content.js';
import { startServer } from '../start.js';

async function run(config) {
  const { http, url } = await startServer(config);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => http.close());
  console.log(`Hena is listening at ${url}`);
  return url;
}

export const serve = (options) => run(readConfig('serve', options));

export async function demo(options) {
  const config = { ...readConfig('demo', options), onSignInLink: (link) => console.log(`Sign-in link: ${link}`) };
  const url = await run(config);
  console.log('This is the demo: sign in with any email address. No mail is sent.');
  if (!config.empty) console.log(`The console is at ${url}/console, for ${SAMPLE_MODERATOR}`);
  if (config.demoKey) console.log(`Demo key: ${config.demoKey}`);
}
