import { cancelUserDeals } from '../conversations/closing.js';
import { ApiError } from '../errors.js';
import { enqueueMail } from '../notifications/mail-queue.js';
import { getOtherMember } from '../profiles/members.js';
import { findUserByEmail, updateUser } from '../profiles/queries.js';
import { isSuspended } from '../profiles/serializers.js';
import { disconnectUser } from '../realtime/rooms.js';

const GOOD_STANDING = { rejectionReason: null, verificationBeforeSuspension: null };

function rejectUser(context, user, reason) {
  const rejectionReason = reason?.trim() ?? null;
  updateUser(context.database, { ...user, verification: 'rejected', rejectionReason });
  disconnectUser(context, user.id);
}

export function setVerification(context, moderator, id, decision) {
  const { database } = context;
  const { verification, reason, expectedAppliedAt } = decision;
  database.transaction(() => {
    const user = getOtherMember(database, moderator, id);
    if (isSuspended(user)) {
      throw new ApiError('account_suspended', `user (${id}) is suspended; lift that first`);
    }
    if (expectedAppliedAt !== undefined && expectedAppliedAt !== user.appliedAt) {
      const message = `expectedAppliedAt (${expectedAppliedAt}) differs from appliedAt (${user.appliedAt})`;
      throw new ApiError('application_changed', message);
    }

    if (verification === 'rejected') rejectUser(context, user, reason);
    else updateUser(database, { ...user, ...GOOD_STANDING, verification });

    if (verification !== user.verification) {
      enqueueMail(context, id, verification === 'rejected' ? 'rejected' : 'approved');
    }
  });
}

export function suspendUser(context, moderator, id, reason) {
  context.database.transaction(() => {
    const user = getOtherMember(context.database, moderator, id);
    if (!isSuspended(user)) enqueueMail(context, id, 'suspended');
    const verificationBeforeSuspension = user.verificationBeforeSuspension ?? user.verification;
    rejectUser(context, { ...user, verificationBeforeSuspension }, reason);
    cancelUserDeals(context, id);
  });
}

export function liftSuspension(context, moderator, id) {
  context.database.transaction(() => {
    const user = getOtherMember(context.database, moderator, id);
    if (!isSuspended(user)) return;
    const verification = user.verificationBeforeSuspension;
    updateUser(context.database, { ...user, ...GOOD_STANDING, verification });
    enqueueMail(context, id, 'reinstated');
  });
}

/** Returns false when no account has that email. */
export function grantModerator(database, email) {
  return database.transaction(() => {
    const user = findUserByEmail(database, email);
    if (!user) return false;
    updateUser(database, {
      ...user,
      ...GOOD_STANDING,
      verification: 'verified',
      isModerator: true,
    });
    return true;
  });
}
