import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser for tests and screenshots: the CHROMIUM setting or the first on PATH; undefined if there is none. */
export const chromiumPath =
  process.env.CHROMIUM ??
  process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

export const chromiumOptions = { executablePath: chromiumPath, args: ['--disable-quic'] };
