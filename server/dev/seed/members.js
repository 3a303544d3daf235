import { createId } from '../../src/crypto.js';
import { findOrInsertUser, findUser, updateUser } from '../../src/profiles/queries.js';
import { createProfile } from '../../src/profiles/service.js';

/** Creates an account directly, without the sign-in mail or a moderator's decision. */
export function seedMember(
  context,
  { email, profile, verification = 'verified', isModerator = false },
) {
  const { database, clock } = context;
  const account = findOrInsertUser(database, { id: createId(), email, createdAt: clock.now() });
  createProfile(context, account, profile);
  updateUser(database, { ...findUser(database, account.id), verification, isModerator });
  return findUser(database, account.id);
}
