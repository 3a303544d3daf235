// A notification shows on the lock screen, so it holds no names and no message text.

const CONTENT_BY_MESSAGE_KIND = {
  text: { setting: 'messagePush', title: 'New message', body: 'Open the chat to read it.' },
  status: { setting: 'dealPush', title: 'Deal update', body: 'One of your deals changed status.' },
  identity: {
    setting: 'dealPush',
    title: 'Identity shared',
    body: 'A member shared who they are with you.',
  },
};

const CONTENT_BY_ALERT_TYPE = {
  facility: { title: 'A barn fits your search', body: 'Open your alerts to see it.' },
  wanted: { title: 'A Wanted post fits your barn', body: 'Open your alerts to see it.' },
};

/**
 * `setting` is the key of `notificationSettings` that allows the notification.
 *
 * @typedef {import('../services/interfaces').PushMessage & { setting: string }} Notification
 */

/** @returns {Notification} */
export function createMessageNotification({ kind, conversationId }) {
  return { ...CONTENT_BY_MESSAGE_KIND[kind], url: `/conversations/${conversationId}` };
}

/** @returns {Notification} */
export function createAlertNotification({ listingType }) {
  return { ...CONTENT_BY_ALERT_TYPE[listingType], setting: 'alertPush', url: '/alerts' };
}
