import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a shell command at the project's root, showing its output, and ends this process if it fails. */
export function run(title, command, env = {}) {
  console.log(`\n▸ ${title}`);
  const { status } = spawnSync(command, { shell: true, cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env } });
  if (status === 0) return;
  console.error(`\n✗ ${title} failed.`);
  process.exit(status ?? 1);
}
