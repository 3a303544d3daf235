/**
 * A `Push` that keeps its notifications in `shownMessages`. `tapMessage` acts as the member's tap.
 */
export function createFakePush() {
  const listeners = new Set();
  const shownMessages = [];

  return {
    shownMessages,
    register: async () => 'fake-push-token',
    showMessage: async (message) => {
      shownMessages.push(message);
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
