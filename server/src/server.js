import { once } from 'node:events';
import { createServer } from 'node:http';
import callOnce from 'lodash-es/once.js';
import { registerSocketHandlers } from './realtime/socket-server.js';
import { SECOND_MS } from './time.js';

const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;
// A phone that lost its signal never answers the close frame, and ws would wait 30 s for it.
const WEB_SOCKET_CLOSE_TIMEOUT_MS = SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;
// Above a reverse proxy's idle timeout, so that it never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 125 * SECOND_MS;

/** The HTTP server cannot close a connection once it has been upgraded. */
function trackUpgradedConnections(httpServer) {
  const connections = new Set();
  httpServer.on('upgrade', (request, connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  return connections;
}

/** Closes sockets and waits for the requests in flight, up to DRAIN_TIMEOUT_MS. */
async function drainConnections(httpServer, io, upgradedConnections) {
  // A keep-alive connection stays open after its last response unless it is closed again.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  const webSocketTimer = setTimeout(
    () => upgradedConnections.forEach((connection) => connection.destroy()),
    WEB_SOCKET_CLOSE_TIMEOUT_MS,
  );
  await io.close();
  clearTimeout(webSocketTimer);
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/** Serves `app` and Socket.IO on the host and port of `context.settings`. */
export async function startServer(context, app) {
  const { io, settings, shutdownHooks, database } = context;
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  io.attach(httpServer);
  const upgradedConnections = trackUpgradedConnections(httpServer);
  registerSocketHandlers(context);
  httpServer.listen(settings.port, settings.host);
  await once(httpServer, 'listening');

  return {
    port: httpServer.address().port,
    stop: callOnce(async () => {
      await drainConnections(httpServer, io, upgradedConnections);
      await Promise.all(shutdownHooks.map((runHook) => runHook()));
      database.close();
    }),
  };
}
