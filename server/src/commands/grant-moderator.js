import { normalizeEmail } from '../auth/sign-in-codes.js';
import { grantModerator } from '../moderation/accounts.js';
import { runDatabaseCommand } from './run-database-command.js';

await runDatabaseCommand('npm run grant-moderator -- EMAIL', ({ database }, argument) => {
  const email = normalizeEmail(argument);
  if (!grantModerator(database, email)) {
    throw new Error(`No account has the email ${email}. Sign in with it once first.`);
  }
  return `${email} is now a verified moderator.`;
});
