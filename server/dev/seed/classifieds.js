import sortBy from 'lodash-es/sortBy.js';
import times from 'lodash-es/times.js';
import { createClassified } from '../../src/classifieds/service.js';
import { getDistanceMiles } from '../../src/geo/distance.js';
import { getZipCode } from '../../src/geo/zip-codes.js';
import { storePhoto } from '../../src/photos/service.js';
import { getPhotoUrl } from '../../src/photos/urls.js';
import { CLASSIFIED_SAMPLES } from './classified-samples.js';
import { renderPicture } from './pictures/index.js';
import { rewindContext } from './timeline.js';

// Skipping members spreads the sellers out, so that the radius filter has an effect.
const SELLER_INDEX_STEP = 4;
const DAYS_BETWEEN_POSTS = 0.9;

function uploadPictures(context, seller, [subject, scene, photoCount] = []) {
  return Promise.all(
    times(photoCount, async (viewIndex) => {
      const picture = await renderPicture(subject, scene, viewIndex);
      return getPhotoUrl(await storePhoto(context, seller, picture));
    }),
  );
}

export async function seedClassifieds(context, logins, members) {
  const home = getZipCode(context.database, logins.producer.homeZip);
  const nearestMembers = sortBy(members, ({ homeZip }) =>
    getDistanceMiles(home, getZipCode(context.database, homeZip)),
  );
  const posts = await Promise.all(
    CLASSIFIED_SAMPLES.map(async ({ login, picture, ...fields }, index) => {
      const seller = logins[login] ?? nearestMembers[index * SELLER_INDEX_STEP];
      const photoUrls = await uploadPictures(context, seller, picture);
      return { seller, fields: { ...fields, photoUrls }, ageDays: index * DAYS_BETWEEN_POSTS };
    }),
  );
  for (const { seller, fields, ageDays } of posts.toReversed()) {
    createClassified(rewindContext(context, ageDays), seller, { ...fields, zip: seller.homeZip });
  }
}
