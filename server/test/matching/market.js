import { offsetPoint } from '../../src/geo/distance.js';
import { getZipCode } from '../../src/geo/zip-codes.js';
import { createFacility, createUser, createWantedPost } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

export const CENTER_ZIP = '50010';
export const IOWA_BOUNDS = { west: -97, south: 40, east: -90, north: 44 };

export function getIds(listings) {
  return listings.map(({ id }) => id);
}

/** The items of every page of a list. */
export async function listAll(user, path, query) {
  return (await user.readPages(path, query)).flat();
}

/**
 * A server with an owner and a producer. Their listings' public points are put `milesNorth` of
 * CENTER_ZIP's centroid, in place of the random blur, so that a test can state distances.
 */
export async function startMarket(settingOverrides) {
  const server = await startTestServer(settingOverrides);
  const { database } = server.context;
  const owner = createUser(server, { roles: ['owner'] });
  const producer = createUser(server, { roles: ['producer'] });

  function movePublicPoint(table, listing, milesNorth) {
    const { lat, lng } = offsetPoint(getZipCode(database, CENTER_ZIP), 0, milesNorth);
    database.run(`UPDATE ${table} SET lat_public = @lat, lng_public = @lng WHERE id = @id`, {
      id: listing.id,
      lat,
      lng,
    });
    return { ...listing, latPublic: lat, lngPublic: lng };
  }

  const addFacility = async ({ milesNorth = 0, ...fields } = {}) =>
    movePublicPoint('facilities', await createFacility(owner, fields), milesNorth);

  const addWantedPost = async ({ milesNorth = 0, ...fields } = {}) =>
    movePublicPoint('wanted_posts', await createWantedPost(producer, fields), milesNorth);

  async function addSeveral(count, addListing) {
    const listings = [];
    for (let index = 0; index < count; index += 1) listings.push(await addListing(index));
    return listings;
  }

  const search = (query) =>
    producer.read('/matches', { zip: CENTER_ZIP, headCount: 2400, ...query });

  return { server, owner, producer, addFacility, addWantedPost, addSeveral, search };
}
