import pino from 'pino';

/** Omits the message, because SMTP and validation errors quote addresses and typed text. */
function serializeError(error) {
  const stackFrames = error.stack?.split('\n').filter((line) => /^ {4}at /.test(line));
  return { type: error.name, code: error.code, stackFrames };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
