import { Server as SocketServer } from 'socket.io';
import { createLogger } from './logger.js';
import { createMailer } from './mail/mailer.js';
import { createRateLimiters } from './rate-limits.js';
import { systemClock } from './time.js';

// Far above a 2,000-character message, so that an over-long one gets an error and not a disconnect.
const MAX_SOCKET_PAYLOAD_BYTES = 256 * 1024;

/** Everything that routes, services and jobs depend on, passed to them as their first argument. */
export function createContext({
  database,
  settings,
  clock = systemClock,
  logger = createLogger(settings.logLevel),
}) {
  return {
    database,
    settings,
    clock,
    logger,
    mailer: createMailer(settings),
    rateLimiters: createRateLimiters(settings.rateLimitMultiplier),
    io: new SocketServer({ serveClient: false, maxHttpBufferSize: MAX_SOCKET_PAYLOAD_BYTES }),
    /** Async functions that release what an area opened, run when the server stops. */
    shutdownHooks: [],
  };
}
