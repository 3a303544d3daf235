import pickBy from 'lodash-es/pickBy.js';
import { locateListing } from '../geo/blur.js';
import { getPublicPoint } from '../geo/distance.js';
import { getEditableListing } from '../listings/access.js';
import { allocateListing } from '../listings/service.js';
import { getOwnPhotoIds } from '../photos/service.js';
import { assertAnonymousText } from '../profiles/anonymous-text.js';
import { trimFields } from '../text.js';
import { listPointCells } from './grid.js';
import { upsertClassified } from './queries.js';

const DEFAULT_FIELDS = { priceCents: null, photoIds: [], status: 'active' };

function saveClassified({ database }, user, current, changes) {
  const { photoUrls, ...fields } = trimFields(changes);
  const { title, body } = pickBy(fields, (value, field) => value !== current[field]);
  assertAnonymousText(database, user, { title, body });

  database.transaction(() => {
    const location = locateListing(database, user.id, fields.zip ?? current.zip);
    upsertClassified(database, {
      ...current,
      ...fields,
      ...location,
      gridCells: listPointCells(getPublicPoint(location)).join(' '),
      photoIds: photoUrls ? getOwnPhotoIds(database, user, photoUrls) : current.photoIds,
    });
  });
}

export function createClassified(context, user, fields) {
  const classified = {
    ...DEFAULT_FIELDS,
    ...allocateListing(context.database, user, 'classified'),
    createdAt: context.clock.now(),
  };
  saveClassified(context, user, classified, fields);
  return classified.id;
}

export function updateClassified(context, user, id, changes) {
  const classified = getEditableListing(context.database, user, 'classified', id);
  saveClassified(context, user, classified, changes);
}
