import { assertAccess } from '../auth/access.js';
import { authenticate } from '../auth/sessions.js';
import { SOCKET_EVENTS } from '../conversations/socket-events.js';
import { ApiError, reportError } from '../errors.js';
import { joinRooms } from './rooms.js';
import { validatePayload } from './validate-payload.js';

function authorizeSocket(context, socket, accessLevel) {
  const { token } = socket.handshake.auth;
  if (typeof token !== 'string') throw new ApiError('unauthenticated', 'auth.token is missing');
  const session = authenticate(context, token);
  assertAccess(session.user, accessLevel);
  return session;
}

function handleHandshake(context, socket, next) {
  try {
    const { user, sessionId, expiresAt } = authorizeSocket(context, socket, 'member');
    socket.data = { userId: user.id, sessionId, expiresAt };
    next();
  } catch (error) {
    const apiError = reportError(context.logger, error);
    next(Object.assign(new Error(apiError.message), { data: apiError.toBody() }));
  }
}

async function handleEvent(context, socket, { accessLevel, schemaName, handle }, payload) {
  try {
    const { user } = authorizeSocket(context, socket, accessLevel);
    validatePayload(schemaName, payload);
    return await handle(context, user, payload);
  } catch (error) {
    return reportError(context.logger, error).toBody();
  }
}

function handleConnection(context, socket) {
  joinRooms(socket, socket.data);

  // Closing the transport, unlike disconnect(), makes the client reconnect with a fresh token.
  const tokenLifetimeMs = socket.data.expiresAt - context.clock.now();
  const expiryTimer = setTimeout(() => socket.conn.close(), tokenLifetimeMs);
  socket.on('disconnect', () => clearTimeout(expiryTimer));

  for (const [eventName, event] of Object.entries(SOCKET_EVENTS)) {
    socket.on(eventName, async (...eventArguments) => {
      const acknowledge = typeof eventArguments.at(-1) === 'function' && eventArguments.pop();
      const result = await handleEvent(context, socket, event, eventArguments[0]);
      if (acknowledge) acknowledge(result);
    });
  }
}

export function registerSocketHandlers(context) {
  context.io.use((socket, next) => handleHandshake(context, socket, next));
  context.io.on('connection', (socket) => handleConnection(context, socket));
}
