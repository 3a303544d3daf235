import { createFakePush } from '../fakes/createFakePush';

/**
 * The fake `Push`, with its messages shown as browser notifications where the browser allows them.
 *
 * @returns {import('../../src/services/interfaces').Push}
 */
export function createPreviewPush() {
  const fakePush = createFakePush();

  return {
    onMessage: fakePush.onMessage,
    register: () => {
      // Not awaited: the prompt can stay unanswered, and the fake token does not depend on it.
      window.Notification?.requestPermission();
      return fakePush.register();
    },
    showMessage: async (message) => {
      if (window.Notification?.permission !== 'granted') return;

      const notification = new Notification(message.title, {
        body: message.body,
        tag: message.url,
      });
      notification.onclick = () => {
        window.focus();
        fakePush.tapMessage(message);
      };
    },
  };
}
