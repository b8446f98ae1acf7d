import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { endWithThisProcess } from './programs.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

/** Starts `hena` with these arguments as its own process, and resolves once it has printed its address. */
export async function launchHena(args, env = {}, cli = CLI) {
  const child = spawn(process.execPath, [cli, ...args], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = endWithThisProcess(child);
  const output = [];
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      output.push(line);
      const address = /Hena is listening at (http:\/\/[\w.:[\]-]+)/.exec(line);
      if (address) resolve(address[1]);
    });
    exited.then(() => reject(new Error(`hena ${args[0]} stopped at start:\n${output.join('\n')}`)));
  });
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    await exited;
  };
  return { url, output, pid: child.pid, stop };
}
