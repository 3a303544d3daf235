const SETTINGS_HINT = 'You can turn these emails off in Profile, under Notifications.';

/**
 * No mail holds a name, a place or message text: an inbox is not as private as the app. A mail
 * replaces the user's queued one of the same `topic`, so that no outdated mail follows an outage.
 */
export const MAIL_TEMPLATES = {
  approved: {
    topic: 'standing',
    subject: "You're approved for Headroom",
    text: 'A moderator approved your account. Open Headroom to find space, list a barn or chat.',
  },
  rejected: {
    topic: 'standing',
    subject: 'Your Headroom application needs a change',
    text: "A moderator couldn't approve your account yet. Open Headroom to see why and send it again.",
  },
  suspended: {
    topic: 'standing',
    subject: 'Your Headroom account is suspended',
    text: 'A moderator suspended your account and its active deals were cancelled. Open Headroom to see why.',
  },
  reinstated: {
    topic: 'standing',
    subject: 'Your Headroom suspension is lifted',
    text: 'A moderator lifted your suspension. Open Headroom to pick up where you left off.',
  },
  unreadConversation: {
    subject: 'You have an unread chat on Headroom',
    text: `One of your chats has a new message or deal update. Open Headroom to read it.\n\n${SETTINGS_HINT}`,
  },
  unreadAlerts: {
    topic: 'alerts',
    subject: 'You have new matches on Headroom',
    text: `New listings fit your searches, posts or barns. Open Headroom to see them.\n\n${SETTINGS_HINT}`,
  },
};
