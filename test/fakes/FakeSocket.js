import { EventEmitter } from 'node:events';

/**
 * The part of a socket.io-client Socket that the app uses. It stays down until the test calls
 * `acceptHandshake`, and each sent event waits in `sentEvents` until the test acknowledges it.
 */
export class FakeSocket extends EventEmitter {
  /** The socket that the app created last. */
  static current = null;

  connected = false;
  active = false;
  handshakeTokens = [];
  sentEvents = [];

  constructor(options) {
    super();
    this.options = options;
    FakeSocket.current = this;
  }

  connect() {
    this.active = true;
    this.options.auth(({ token }) => this.handshakeTokens.push(token));
    return this;
  }

  disconnect() {
    this.active = false;
    this.dropConnection('io client disconnect');
    return this;
  }

  timeout(timeoutMs) {
    return {
      emitWithAck: (name, payload) =>
        new Promise((acknowledge, reject) => {
          this.sentEvents.push({ name, payload, acknowledge, reject });
          setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
        }),
    };
  }

  acceptHandshake() {
    this.connected = true;
    this.emit('connect');
  }

  refuseHandshake(errorBody) {
    this.active = false;
    this.emit('connect_error', Object.assign(new Error('refused'), { data: errorBody }));
  }

  dropConnection(reason = 'transport close') {
    if (!this.connected) return;
    this.connected = false;
    if (reason === 'io server disconnect') this.active = false;
    this.emit('disconnect', reason);
    this.sentEvents.forEach(({ reject }) => reject(new Error('socket has been disconnected')));
  }
}
