import times from 'lodash-es/times.js';
import { contract } from '../../src/contract.js';
import { createFacility } from '../../src/facilities/service.js';
import { getBoundingBox } from '../../src/geo/distance.js';
import { findZipCode, listZipCodesInBox } from '../../src/geo/queries.js';
import { createWantedPost } from '../../src/wanted-posts/service.js';
import { seedMember } from './members.js';
import { getDateInDays, rewindContext } from './timeline.js';

// A ZIP code in each of the densest hog counties, and Ames, where the test logins live.
const MEMBER_COUNT_BY_ZIP = {
  50010: 6,
  50595: 10,
  50126: 10,
  51250: 20,
  52353: 14,
  51246: 12,
  51031: 12,
  50511: 12,
  56031: 12,
  56001: 10,
  28349: 16,
  28328: 14,
  28337: 8,
  73942: 6,
};
const REGION_RADIUS_MILES = 20;
// Towns around Ames with a single barn each, so that the first map shows pills beside clusters.
const ISOLATED_ZIPS = ['50220', '50129', '50208', '50003', '50158', '50125', '50009'];

const PSEUDONYM_PREFIXES = [
  'Boone',
  'North',
  'Willow',
  'Maple',
  'Rock',
  'Silver',
  'Hickory',
  'Otter',
  'Walnut',
  'Eagle',
  'Sugar',
  'Beaver',
  'Clover',
  'Pleasant',
  'Timber',
  'Buffalo',
  'Plum',
];
const PSEUDONYM_SUFFIXES = [
  'Valley',
  'Forty',
  'Creek',
  'Grove',
  'Hollow',
  'Bend',
  'Crossing',
  'Knoll',
  'Meadow',
  'Bottoms',
  'Corner',
  'Hill',
  'Run',
];

const FINISHING_CAPACITIES = [1000, 1100, 1200, 1200, 1250, 2400, 2400, 2480, 2500, 4800, 5000];
const FINISHER = {
  barnType: 'finisher',
  capacities: FINISHING_CAPACITIES,
  rateDollars: [34, 38],
  flow: { entryWeightLb: 50, targetWeightLb: 280, durationWeeks: 17 },
};
const WEAN_TO_FINISH = {
  barnType: 'wean-to-finish',
  capacities: FINISHING_CAPACITIES,
  rateDollars: [38, 42],
  flow: { entryWeightLb: 14, targetWeightLb: 280, durationWeeks: 24 },
};
const NURSERY = {
  barnType: 'nursery',
  capacities: [600, 1200, 1800, 2400, 3600],
  rateDollars: [30, 34],
  flow: { entryWeightLb: 14, targetWeightLb: 55, durationWeeks: 7 },
};
const BARN_KINDS = [FINISHER, FINISHER, FINISHER, WEAN_TO_FINISH, WEAN_TO_FINISH, NURSERY];

const FACILITY_NOTES = [
  'Washed and dry between groups. Loadout handles a semi.',
  'New curtains and controllers last spring. Backup generator on site.',
  'Deep pit, pumped every fall. On a paved road.',
  'No other pigs within two miles. Rural water.',
  null,
  null,
];
const WANTED_NOTES = [
  'Single source, PRRS negative. We supply feed and vet.',
  'Steady flow. Open to a multi-year contract.',
  null,
];

const { BiosecurityTag, RateInclusion } = contract.components.schemas;

function seedFacility(context, random, owner, { label, zip }) {
  const { barnType, capacities, rateDollars } = random.drawItem(BARN_KINDS);
  const openDayCount = random.drawInteger(0, 75);
  const hasRate = random.drawBoolean(0.7);
  createFacility(context, owner, {
    label,
    zip,
    barnType,
    capacityHead: random.drawItem(capacities),
    availableFrom: getDateInDays(context, openDayCount),
    availableUntil: random.drawBoolean(0.5)
      ? getDateInDays(context, openDayCount + random.drawInteger(150, 400))
      : null,
    ventilation: random.drawItem(['tunnel', 'tunnel', 'natural', 'mechanical']),
    feeding: random.drawItem(['dry', 'wet-dry', 'wet-dry', 'liquid']),
    biosecurity: random.drawSubset(BiosecurityTag.enum, 0.45),
    notes: random.drawItem(FACILITY_NOTES),
    askingRateCents: hasRate ? 100 * random.drawInteger(...rateDollars) : null,
    rateIncludes: hasRate ? random.drawSubset(RateInclusion.enum, 0.5) : [],
  });
}

function seedWantedPost(context, random, producer) {
  const { barnType, flow } = random.drawItem(BARN_KINDS);
  createWantedPost(context, producer, {
    ...flow,
    headCount: random.drawItem([1200, 2400, 2400, 2500, 3600, 4800]),
    startDate: getDateInDays(context, random.drawInteger(45, 110)),
    zip: producer.homeZip,
    radiusMiles: random.drawItem([30, 50, 50, 75, 100]),
    barnTypes: [...new Set([barnType, 'wean-to-finish'])],
    biosecurity: random.drawSubset(['shower-in', 'all-in-all-out', 'pqa-plus'], 0.3),
    notes: random.drawItem(WANTED_NOTES),
  });
}

function listRegionZips(database, zip) {
  const box = getBoundingBox(findZipCode(database, zip), REGION_RADIUS_MILES);
  return listZipCodesInBox(database, box).map((zipCode) => zipCode.zip);
}

function seedMarketMember(context, random, memberIndex, homeZip) {
  // The list lengths are coprime, so no pair repeats before every pair is used.
  const prefix = PSEUDONYM_PREFIXES[memberIndex % PSEUDONYM_PREFIXES.length];
  const suffix = PSEUDONYM_SUFFIXES[memberIndex % PSEUDONYM_SUFFIXES.length];
  return seedMember(rewindContext(context, random.drawInteger(45, 700)), {
    email: `member${memberIndex}@example.com`,
    profile: {
      pseudonym: `${prefix} ${suffix}`,
      realName: `Sample Member ${memberIndex + 1}`,
      company: `Example Pork ${memberIndex + 1} LLC`,
      homeZip,
      roles: ['producer', 'owner'],
    },
  });
}

/** The ZIP code of each member's barns; the first is also the member's home. */
function drawSiteZips(database, random) {
  const regionalZips = Object.entries(MEMBER_COUNT_BY_ZIP).flatMap(([zip, memberCount]) => {
    const regionZips = listRegionZips(database, zip);
    return times(memberCount, () =>
      times(random.drawInteger(1, 3), () => random.drawItem(regionZips)),
    );
  });
  return [...regionalZips, ...ISOLATED_ZIPS.map((zip) => [zip])];
}

/** Seeds members with their barns and Wanted posts, and returns the members. */
export function seedMarket(context, random) {
  return drawSiteZips(context.database, random).map((siteZips, memberIndex) => {
    const member = seedMarketMember(context, random, memberIndex, siteZips[0]);
    const postingContext = rewindContext(context, random.drawInteger(1, 35));
    for (const [siteIndex, zip] of siteZips.entries()) {
      seedFacility(postingContext, random, member, { label: `Site ${siteIndex + 1}`, zip });
    }
    if (random.drawBoolean(0.4)) seedWantedPost(postingContext, random, member);
    return member;
  });
}
