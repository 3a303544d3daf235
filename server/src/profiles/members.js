import { hasProfile } from '../auth/access.js';
import { ApiError, createNotFoundError } from '../errors.js';
import { findUser } from './queries.js';

/** The account with a profile that `user` wants to act on, which must not be their own. */
export function getOtherMember(database, user, id) {
  if (id === user.id) throw new ApiError('own_listing', `user (${id}) is the caller`);
  const member = findUser(database, id);
  if (!member || !hasProfile(member)) throw createNotFoundError('user', id);
  return member;
}
