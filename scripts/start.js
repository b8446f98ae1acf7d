import { setUp } from './setup.js';

setUp();
process.argv.splice(2, 0, 'demo');
await import('../server/cli.js');
