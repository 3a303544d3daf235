import { createHmac, hash, randomBytes } from 'node:crypto';

export function createId() {
  return randomBytes(12).toString('hex');
}

export function createToken() {
  return randomBytes(32).toString('base64url');
}

/** A token has 256 random bits, so an unkeyed hash of it cannot be reversed by guessing. */
export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** Hashes a guessable value with a secret that is not in the database. */
export function hashWithSecret(secret, purpose, value) {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
