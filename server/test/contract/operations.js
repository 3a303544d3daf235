import { SOCKET_EVENTS } from '../../src/conversations/socket-events.js';
import { contract } from '../../src/contract.js';
import { connectSocket } from '../support/socket-client.js';

const HTTP_OPERATIONS = Object.entries(contract.paths).flatMap(
  ([path, { parameters: pathParameters = [], ...methods }]) =>
    Object.entries(methods).map(([method, { operationId, parameters = [], requestBody }]) => ({
      name: operationId,
      method,
      path,
      parameters: [...pathParameters, ...parameters],
      bodySchema: requestBody?.content['application/json']?.schema,
    })),
);
const SOCKET_OPERATIONS = Object.entries(SOCKET_EVENTS).map(([name, { schemaName }]) => ({
  name,
  parameters: [],
  bodySchema: contract.components.schemas[schemaName],
}));

/** Every operation of openapi.yaml and every event that a client can send. */
export const OPERATIONS = [...HTTP_OPERATIONS, ...SOCKET_OPERATIONS];

async function emitEvent(server, user, { name }, { body }) {
  let client;
  try {
    client = await connectSocket(server, user);
  } catch (error) {
    if (!error.data) throw error;
    return error.data;
  }
  const acknowledgement = await client.emit(name, body);
  client.socket.close();
  return acknowledgement;
}

async function sendHttpRequest(user, { method, path }, input) {
  const { path: pathValues, query = {}, header = {}, body, photo } = input;
  const url = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(pathValues[name]));
  const request = user[method](url).query(query).set(header);
  if (body !== undefined) request.type('json').send(JSON.stringify(body));
  else if (photo) request.attach('photo', photo, 'photo.jpg');
  return (await request).body;
}

/**
 * Resolves with the response body or the acknowledgement. Either has `error` when it is a refusal.
 *
 * @param {object} input `path`, `query` and `header` values by name, and a `body` or a `photo`.
 */
export function callOperation(server, user, operation, input) {
  return operation.method
    ? sendHttpRequest(user, operation, input)
    : emitEvent(server, user, operation, input);
}
