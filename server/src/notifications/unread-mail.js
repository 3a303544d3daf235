import { getNotificationSettings } from '../profiles/notification-settings.js';
import { findUser } from '../profiles/queries.js';
import { DAY_MS, MINUTE_MS } from '../time.js';
import { enqueueMail } from './mail-queue.js';
import {
  claimUnreadConversations,
  listUserIdsWithUnemailedAlerts,
  markAlertsEmailed,
} from './queries.js';

// Long enough for someone with the app open to have seen it there.
const UNREAD_DELAY_MS = 5 * MINUTE_MS;

function enqueueIfEnabled(context, userId, settingName, template) {
  const user = findUser(context.database, userId);
  if (user.verification !== 'rejected' && getNotificationSettings(user)[settingName]) {
    enqueueMail(context, userId, template);
  }
}

/** Queues one mail for each thread until it is read, and one a day at most for alerts. */
export function enqueueUnreadMail(context) {
  const { database, clock } = context;
  const now = clock.now();
  database.transaction(() => {
    for (const userId of claimUnreadConversations(database, now - UNREAD_DELAY_MS)) {
      enqueueIfEnabled(context, userId, 'unreadEmail', 'unreadConversation');
    }

    const cutoffs = { createdCutoff: now - UNREAD_DELAY_MS, emailedCutoff: now - DAY_MS };
    for (const userId of listUserIdsWithUnemailedAlerts(database, cutoffs)) {
      markAlertsEmailed(database, userId, now);
      enqueueIfEnabled(context, userId, 'alertEmail', 'unreadAlerts');
    }
  });
}
