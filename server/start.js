import { buildApp } from './app.js';
import { openHena } from './context.js';

/** Starts a whole server. `parts` replaces the clock or the log. Stop it with `http.close()`. */
export async function startServer(config, parts = {}) {
  const hena = await openHena(config, parts);
  const http = await buildApp(hena);
  try {
    // Overdue chats are erased from the first moment. Reads check deadlines themselves, so nothing waits for that.
    hena.jobs.runDue();
    await http.listen({ port: config.port, host: config.host });
  } catch (error) {
    await http.close();
    throw error;
  }
  return { hena, http, url: http.listeningOrigin };
}
