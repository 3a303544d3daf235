import pick from 'lodash-es/pick.js';
import { formatUtcDate } from '../time.js';
import { getNotificationSettings } from './notification-settings.js';

const FORMER_MEMBER_PSEUDONYM = 'Former member';
const IDENTITY_FIELDS = ['realName', 'company', 'phone'];
const STANDING_FIELDS = ['id', 'pseudonym', 'roles', 'verification', 'rejectionReason'];

export function isSuspended(user) {
  return user.verificationBeforeSuspension !== null;
}

/** @param {string | null} pseudonym Null for a deleted account. */
export function formatPseudonym(pseudonym) {
  return pseudonym ?? FORMER_MEMBER_PSEUDONYM;
}

export function serializeMember({ id, pseudonym, createdAt, closedDealCount }) {
  const isDeleted = pseudonym === null;
  return {
    id,
    pseudonym: formatPseudonym(pseudonym),
    memberSince: isDeleted ? null : formatUtcDate(createdAt).slice(0, 7),
    closedDealCount: isDeleted ? 0 : closedDealCount,
    isDeleted,
  };
}

/** The member who wrote a listing that was selected with AUTHOR_COLUMNS. */
export function serializeAuthor(listing) {
  return serializeMember({
    id: listing.authorId,
    pseudonym: listing.authorPseudonym,
    createdAt: listing.authorCreatedAt,
    closedDealCount: listing.authorClosedDealCount,
  });
}

export function serializeIdentity(user) {
  return pick(user, IDENTITY_FIELDS);
}

export function serializeOwnUser(user, homeZipCode) {
  return {
    ...pick(user, STANDING_FIELDS),
    ...serializeIdentity(user),
    ...pick(user, ['email', 'homeZip', 'isModerator', 'pushToken', 'closedDealCount', 'createdAt']),
    home: homeZipCode,
    isSuspended: isSuspended(user),
    notificationSettings: getNotificationSettings(user),
  };
}

export function serializeReviewUser(user, homeZipCode) {
  return {
    ...pick(user, STANDING_FIELDS),
    ...serializeIdentity(user),
    homeAreaName: homeZipCode.areaName,
    isSuspended: isSuspended(user),
    appliedAt: user.appliedAt,
  };
}
