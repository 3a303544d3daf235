import { addCalendarDays, getToday } from '../../src/utils/dates';
import {
  buildFacility,
  buildMember,
  buildPage,
  buildWantedPost,
  USER_ID,
} from '../support/fixtures';
import { mockApi } from '../support/mockApi';

const OWN_MEMBER = buildMember({ id: USER_ID, pseudonym: 'Cedar Flats' });
const AUTHOR_FIELDS = { isOwn: true, zip: '50010', isRemoved: false, needsConfirmation: false };

export function getDateFromToday(dayCount) {
  return addCalendarDays(getToday(), dayCount);
}

export function buildOwnFacility(overrides) {
  return buildFacility({
    ...AUTHOR_FIELDS,
    ownerId: USER_ID,
    owner: OWN_MEMBER,
    label: 'Home north',
    streetPrivate: null,
    manualStatus: 'available',
    needsNextOpenDate: false,
    ...overrides,
  });
}

export function buildOwnWantedPost(overrides) {
  return buildWantedPost({
    ...AUTHOR_FIELDS,
    producerId: USER_ID,
    producer: OWN_MEMBER,
    headCount: 4800,
    manualStatus: 'open',
    contractedHeadCount: 0,
    ...overrides,
  });
}

/** Serves a list and its records, and applies PATCH and DELETE requests to them. */
function mockCollection(path, initialListings) {
  let listings = initialListings;
  mockApi.onGet(path).reply(() => [200, buildPage(listings)]);

  for (const { id } of initialListings) {
    const getListing = () => listings.find((listing) => listing.id === id);
    mockApi.onGet(`${path}/${id}`).reply(() => [200, getListing()]);
    mockApi.onPatch(`${path}/${id}`).reply(({ data }) => {
      const changes = JSON.parse(data);
      const manualStatus = changes.status ?? getListing().manualStatus;
      listings = listings.map((listing) =>
        listing.id === id ? { ...listing, ...changes, manualStatus } : listing,
      );
      return [200, getListing()];
    });
    mockApi.onDelete(`${path}/${id}`).reply(() => {
      listings = listings.filter((listing) => listing.id !== id);
      return [204];
    });
  }
}

export function mockOwnListings({ facilities = [], wantedPosts = [], summary } = {}) {
  mockCollection('/facilities', facilities);
  mockCollection('/wanted-posts', wantedPosts);
  mockApi.onGet('/conversations').reply(200, buildPage());
  mockApi.onGet('/wanted-fit-counts').reply(200, { wantedPostCount: 0, countsByFacilityId: {} });
  mockApi.onGet('/listing-summary').reply(200, {
    facilityCount: facilities.length,
    wantedPostCount: wantedPosts.length,
    openSpaceCount: 0,
    contractedSpaceCount: 0,
    wantedHeadCount: 0,
    ...summary,
  });
}
