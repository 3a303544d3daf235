const getUserRoom = (userId) => `user:${userId}`;
const getSessionRoom = (sessionId) => `session:${sessionId}`;

export function joinRooms(socket, { userId, sessionId }) {
  socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
}

/** Emits to all of the user's sockets. `createPayload` runs after the transaction commits. */
export function emitToUser({ database, io }, userId, eventName, createPayload) {
  database.afterCommit(() => io.to(getUserRoom(userId)).emit(eventName, createPayload()));
}

export function disconnectUser({ database, io }, userId) {
  database.afterCommit(() => io.in(getUserRoom(userId)).disconnectSockets(true));
}

export function disconnectSession({ database, io }, sessionId) {
  database.afterCommit(() => io.in(getSessionRoom(sessionId)).disconnectSockets(true));
}
