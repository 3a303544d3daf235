import { endUserConversations } from '../conversations/closing.js';
import { deleteAuthorListings } from '../listings/service.js';
import { deleteUploaderPhotos } from '../photos/service.js';
import { disconnectUser } from '../realtime/rooms.js';

const ERASE_STATEMENTS = [
  'DELETE FROM sessions WHERE user_id = @id',
  'DELETE FROM idempotency_keys WHERE user_id = @id',
  'DELETE FROM blurred_points WHERE user_id = @id',
  'DELETE FROM saved_searches WHERE user_id = @id',
  'DELETE FROM mail_queue WHERE user_id = @id',
  'DELETE FROM flags WHERE reporter_id = @id',
  'DELETE FROM blocks WHERE blocker_id = @id OR blocked_id = @id',
  'UPDATE participants SET identity_shared = 0, unread_since = NULL WHERE user_id = @id',
  // The row stays, so that the messages that it sent keep a sender.
  `UPDATE users SET
     email = NULL, pseudonym = NULL, pseudonym_key = NULL, real_name = NULL, company = NULL,
     phone = NULL, home_zip = NULL, roles = '[]', verification = 'rejected',
     rejection_reason = NULL, verification_before_suspension = NULL, is_moderator = 0,
     push_token = NULL, notification_settings = '{}', applied_at = NULL
   WHERE id = @id`,
];

export function deleteAccount(context, user) {
  const { database } = context;
  database.transaction(() => {
    deleteAuthorListings(context, user);
    endUserConversations(context, user.id);
    for (const sql of ERASE_STATEMENTS) database.run(sql, { id: user.id });
    disconnectUser(context, user.id);
    deleteUploaderPhotos(context, user);
  });
  database.truncateLog();
}
