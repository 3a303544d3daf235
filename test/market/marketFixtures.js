import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildClassified, buildMember, USER_ID } from '../support/fixtures';

export const getPhotoUrl = (name) => `/api/v1/photos/${name}.jpg`;

export function buildPhotoFields(...names) {
  return {
    photoUrls: names.map(getPhotoUrl),
    thumbnailUrls: names.map((name) => getPhotoUrl(`${name}-thumbnail`)),
  };
}

export function buildOwnClassified(overrides) {
  const seller = buildMember({ id: USER_ID, pseudonym: 'Cedar Flats' });
  return buildClassified({ isOwn: true, sellerId: USER_ID, seller, zip: '50010', ...overrides });
}

/** The expo-image element that shows the photo `name`, or undefined. */
export function queryPhoto(name) {
  return screen
    .UNSAFE_queryAllByType(Image)
    .find(({ props }) => props.source.uri === `http://api.test${getPhotoUrl(name)}`);
}

/** `averagesByMonth` holds the trend's months that are not gaps. */
export function buildPriceSummary({ averagesByMonth = {}, ...overrides } = {}) {
  const trend = Array.from({ length: 12 }, (_, index) => {
    const month = `2026-${String(index + 1).padStart(2, '0')}`;
    const averageCents = averagesByMonth[month] ?? null;
    return {
      month,
      averageCents,
      medianCents: averageCents,
      reportCount: averageCents && 4,
      yearlyAverageCents: averageCents && 12 * averageCents,
    };
  });
  return {
    state: 'IA',
    category: 'finishing_space',
    unit: 'per_head_month',
    averageCents: 342,
    medianCents: 338,
    reportCount: 27,
    yearlyAverageCents: 4104,
    yearlyMedianCents: 4056,
    trend,
    nextReportAt: null,
    ...overrides,
  };
}
