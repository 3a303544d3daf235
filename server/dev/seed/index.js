import { runAlertJobs } from '../../src/alerts/jobs.js';
import { seedClassifieds } from './classifieds.js';
import { seedConversations } from './conversations.js';
import { seedMarket } from './market.js';
import { seedMember } from './members.js';
import { seedOwnListings } from './own-listings.js';
import { seedPrices } from './prices.js';
import { createRandom } from './random.js';
import { TEST_LOGINS } from './test-logins.js';
import { rewindContext } from './timeline.js';

function seedTestLogins(context) {
  return Object.fromEntries(
    TEST_LOGINS.map((login) => {
      const ageDays = login.verification === 'pending' ? 1 : 400;
      return [login.key, seedMember(rewindContext(context, ageDays), login)];
    }),
  );
}

/** Writes through the real services, so the seed obeys every rule that users do. */
export async function seedDatabase(context, { includeMarket }) {
  const { database } = context;
  const logins = seedTestLogins(context);
  if (!includeMarket) return;

  const random = createRandom('headroom');
  const members = seedMarket(context, random);
  // Only the test logins' listings raise alerts, so that the list starts short.
  database.run('DELETE FROM alert_jobs');
  const listingIds = seedOwnListings(context, logins);
  seedConversations(context, logins, listingIds, members);
  await seedClassifieds(context, logins, members);
  seedPrices(context, random, members);
  await runAlertJobs(context);

  // The inbox starts empty.
  database.run('UPDATE participants SET is_unread_emailed = 1');
  database.run('UPDATE alerts SET is_emailed = 1');
}
