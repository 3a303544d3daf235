import { addCalendarDays, getToday } from '../../src/utils/dates';

export const USER_ID = 'user-self';

export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function buildError(code, details) {
  return { error: { code, message: `Test error ${code}`, ...details } };
}

export function buildTokens(overrides) {
  return { userId: USER_ID, accessToken: 'access-1', refreshToken: 'refresh-1', ...overrides };
}

export function buildZipCode(overrides) {
  return {
    zip: '50010',
    town: 'Ames',
    state: 'IA',
    areaName: 'Story County, IA',
    lat: 42.04,
    lng: -93.6,
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    id: USER_ID,
    email: 'grower@example.com',
    pseudonym: 'Cedar Flats',
    realName: 'Sample Grower',
    company: 'Example Farms LLC',
    phone: null,
    homeZip: '50010',
    home: buildZipCode(),
    roles: ['producer', 'owner'],
    verification: 'verified',
    rejectionReason: null,
    isSuspended: false,
    isModerator: false,
    pushToken: 'fake-push-token',
    notificationSettings: {
      messagePush: true,
      dealPush: true,
      alertPush: true,
      unreadEmail: true,
      alertEmail: true,
      facilityAlerts: true,
      wantedPostAlerts: true,
    },
    closedDealCount: 0,
    createdAt: new Date(2026, 2, 15).getTime(),
    ...overrides,
  };
}

export function buildMember(overrides) {
  return {
    id: 'user-other',
    pseudonym: 'Prairie Ridge',
    memberSince: '2026-03',
    closedDealCount: 2,
    isDeleted: false,
    ...overrides,
  };
}

const PUBLIC_LOCATION = { latPublic: 42.06, lngPublic: -93.57, areaName: 'Story County, IA' };

/** A facility as another member sees it. */
export function buildFacility(overrides) {
  return {
    id: 'facility-1',
    ownerId: 'user-other',
    owner: buildMember(),
    isOwn: false,
    ...PUBLIC_LOCATION,
    state: 'IA',
    capacityHead: 2400,
    barnType: 'finisher',
    ventilation: null,
    feeding: null,
    biosecurity: [],
    availableFrom: addCalendarDays(getToday(), 30),
    availableUntil: null,
    status: 'available',
    hidden: false,
    notes: null,
    askingRateCents: null,
    rateIncludes: [],
    confirmedAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

/** A Wanted post as another member sees it. */
export function buildWantedPost(overrides) {
  return {
    id: 'wanted-post-1',
    producerId: 'user-other',
    producer: buildMember(),
    isOwn: false,
    headCount: 2400,
    entryWeightLb: 50,
    targetWeightLb: 280,
    startDate: addCalendarDays(getToday(), 30),
    durationWeeks: 17,
    endDate: addCalendarDays(getToday(), 30 + 17 * 7 - 1),
    ...PUBLIC_LOCATION,
    radiusMiles: 50,
    biosecurity: [],
    barnTypes: [],
    notes: null,
    status: 'open',
    hidden: false,
    confirmedAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}

export function buildClassified(overrides) {
  return {
    id: 'classified-1',
    sellerId: 'user-other',
    seller: buildMember(),
    isOwn: false,
    category: 'equipment',
    title: 'Stainless wet-dry feeders',
    body: 'Twelve feeders, washed and ready to load.',
    priceCents: 125000,
    photoUrls: [],
    thumbnailUrls: [],
    ...PUBLIC_LOCATION,
    status: 'active',
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildMessage(overrides) {
  return {
    id: 'message-1',
    conversationId: 'conversation-1',
    sequence: 1,
    clientId: null,
    senderId: 'user-other',
    senderPseudonym: 'Prairie Ridge',
    kind: 'text',
    text: 'Is the barn washed?',
    dealStatus: null,
    isRemoved: false,
    sentAt: Date.now(),
    ...overrides,
  };
}
