import { buildApp } from './app.js';
import { openHena } from './context.js';
import { listen } from './platform/listen.js';

/** Starts a whole server. `parts` replaces the clock or the log. Stop it with `http.close()`. */
export async function startServer(config, parts = {}) {
  const hena = await openHena(config, parts);
  const http = await buildApp(hena);
  try {
    if (config.metricsPort) {
      const { serveMetrics } = await import('./platform/metrics.js');
      await serveMetrics(hena, http);
    }
    // Overdue chats are erased from the first moment. Reads check deadlines themselves, so nothing waits for that.
    hena.jobs.runDue();
    await listen(http, config, '--port');
  } catch (error) {
    await http.close();
    throw error;
  }
  return { hena, http, url: http.listeningOrigin };
}
