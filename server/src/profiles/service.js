import { hasProfile } from '../auth/access.js';
import { ApiError, createValidationError } from '../errors.js';
import { getZipCode } from '../geo/zip-codes.js';
import { hideListingsOfDroppedRoles } from '../listings/service.js';
import { foldText, trimFields } from '../text.js';
import { assertAnonymousText, assertValuesUnpublished } from './anonymous-text.js';
import { clearPushToken, findUser, findUserByPseudonymKey, updateUser } from './queries.js';
import { formatPseudonym, isSuspended } from './serializers.js';

const APPLICATION_FIELDS = ['pseudonym', 'realName', 'company', 'phone', 'homeZip', 'roles'];
const VERIFIED_FIELDS = ['realName', 'company'];
const ANONYMITY_FIELDS = ['pseudonym', 'realName', 'company', 'phone'];

function listChangedFields(currentUser, changedUser, fields) {
  return fields.filter((field) => changedUser[field] !== currentUser[field]);
}

export function assertProfileExists(user) {
  if (!hasProfile(user)) throw new ApiError('not_found', 'The account has no profile yet');
}

function getAvailablePseudonymKey(database, { id, pseudonym }) {
  const pseudonymKey = foldText(pseudonym);
  if (!pseudonymKey) throw createValidationError('pseudonym', 'pseudonym has no visible character');

  const holder = findUserByPseudonymKey(database, pseudonymKey);
  const isReserved = pseudonymKey === foldText(formatPseudonym(null));
  if (isReserved || (holder && holder.id !== id)) {
    throw new ApiError('pseudonym_taken', 'pseudonym is in use', { field: 'pseudonym' });
  }
  return pseudonymKey;
}

function needsReview(currentUser, changedUser) {
  // grant-moderator can verify an account before it has a profile.
  if (!hasProfile(currentUser)) return !currentUser.isModerator;
  return (
    currentUser.verification === 'rejected' ||
    listChangedFields(currentUser, changedUser, VERIFIED_FIELDS).length > 0
  );
}

/** Validates changed application fields and returns the columns that follow from them. */
function deriveApplicationColumns({ database, clock }, currentUser, changedUser) {
  if (isSuspended(currentUser)) {
    throw new ApiError('account_suspended', 'A suspended account cannot change its application');
  }
  getZipCode(database, changedUser.homeZip, 'homeZip');
  const changedFields = listChangedFields(currentUser, changedUser, ANONYMITY_FIELDS);
  if (changedFields.length > 0) {
    assertAnonymousText(database, changedUser, { pseudonym: changedUser.pseudonym });
    assertValuesUnpublished(database, changedUser, changedFields);
  }
  const pseudonymKey = getAvailablePseudonymKey(database, changedUser);

  return needsReview(currentUser, changedUser)
    ? { pseudonymKey, verification: 'pending', rejectionReason: null, appliedAt: clock.now() }
    : { pseudonymKey, appliedAt: currentUser.appliedAt ?? clock.now() };
}

/** `changes` holds only the fields of the ProfileChanges schema, which is the allowlist. */
export function updateProfile(context, { id }, changes) {
  const { database } = context;
  database.transaction(() => {
    // Read under the write lock, because grant-moderator changes the row from another process.
    const currentUser = findUser(database, id);
    const user = {
      ...currentUser,
      ...trimFields(changes),
      notificationSettings: {
        ...currentUser.notificationSettings,
        ...changes.notificationSettings,
      },
    };
    if (APPLICATION_FIELDS.some((field) => field in changes)) {
      Object.assign(user, deriveApplicationColumns(context, currentUser, user));
    }
    // A phone's token belongs to the account that signed in on it last.
    if (changes.pushToken) clearPushToken(database, user.pushToken);
    updateUser(database, user);
    if (changes.roles) hideListingsOfDroppedRoles(context, user);
  });
}

export function createProfile(context, user, fields) {
  if (hasProfile(user)) throw new ApiError('profile_exists', 'The account already has a profile');
  updateProfile(context, user, fields);
  return user.id;
}
