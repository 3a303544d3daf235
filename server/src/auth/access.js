import { ApiError } from '../errors.js';

export function hasProfile(user) {
  return user.pseudonym !== null;
}

export function isVerified(user) {
  return hasProfile(user) && user.verification === 'verified';
}

function assertVerification(user, isSufficient) {
  if (!isSufficient) {
    const state = hasProfile(user) ? user.verification : 'no profile';
    throw new ApiError('verification_required', `Account verification (${state}) is insufficient`);
  }
}

function assertPermission(user, isGranted, permissionName) {
  assertVerification(user, isVerified(user));
  if (!isGranted) throw new ApiError('forbidden', `Account lacks the ${permissionName}`);
}

/** One check for each security scheme of openapi.yaml. */
const CHECKS_BY_ACCESS_LEVEL = {
  signedIn: () => {},
  member: (user) => assertVerification(user, hasProfile(user) && user.verification !== 'rejected'),
  verified: (user) => assertVerification(user, isVerified(user)),
  producer: (user) => assertPermission(user, user.roles.includes('producer'), 'producer role'),
  owner: (user) => assertPermission(user, user.roles.includes('owner'), 'owner role'),
  moderator: (user) => assertPermission(user, user.isModerator, 'moderator flag'),
};

export function assertAccess(user, accessLevel) {
  CHECKS_BY_ACCESS_LEVEL[accessLevel](user);
}
