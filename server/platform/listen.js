import { SetupError } from './setupError.js';

/** Listens, or tells the operator why not. `setting` is where the port came from. */
export async function listen(http, { host, port }, setting) {
  const noSuchHost = `This machine has no address ${host}. Check --host.`;
  const problems = {
    EADDRINUSE: `Port ${port} is in use. Stop the program that holds it, or choose another with ${setting}.`,
    EACCES: `This user may not listen on port ${port}. Choose one above 1023 with ${setting}.`,
    EADDRNOTAVAIL: noSuchHost,
    ENOTFOUND: noSuchHost,
  };
  try {
    await http.listen({ host, port });
  } catch (error) {
    throw problems[error.code] ? new SetupError(problems[error.code]) : error;
  }
}
