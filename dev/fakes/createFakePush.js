/**
 * A `Push` that keeps its notifications in `shownMessages`. `tapMessage` acts as the member's tap.
 *
 * @param {{ onShow?: (message: import('../../src/services/interfaces').PushMessage) => void }} [options]
 */
export function createFakePush({ onShow } = {}) {
  const listeners = new Set();
  const shownMessages = [];

  return {
    shownMessages,
    register: async () => 'fake-push-token',
    showMessage: async (message) => {
      shownMessages.push(message);
      onShow?.(message);
    },
    onMessage: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    tapMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}
