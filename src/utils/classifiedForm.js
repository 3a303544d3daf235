import contract from '../api/contract.json';
import { createMoneyRule, createRequiredRule, createTextRule, createZipRule } from './fieldRules';
import { formatMoneyInput } from './formatters';

const { title, body, priceCents, photoUrls } = contract.ClassifiedChanges;

export const MAX_PHOTO_COUNT = photoUrls.maxItems;

export const CLASSIFIED_RULES = {
  category: createRequiredRule('Choose a category'),
  title: createTextRule({ ...title, required: 'Say what you are offering' }),
  body: createTextRule({ ...body, required: 'Add a few details' }),
  priceCents: createMoneyRule(priceCents),
  zip: createZipRule(),
};

export function getNewClassifiedValues(homeZip) {
  return { photos: [], category: 'equipment', title: '', body: '', priceCents: '', zip: homeZip };
}

/** A stored photo is `{ id, url, thumbnailUrl }`; one that is picked in the editor, `{ id, uri }`. */
export function getClassifiedValues(classified) {
  return {
    photos: classified.photoUrls.map((url, index) => ({
      id: url,
      url,
      thumbnailUrl: classified.thumbnailUrls[index],
    })),
    category: classified.category,
    title: classified.title,
    body: classified.body,
    priceCents: formatMoneyInput(classified.priceCents),
    zip: classified.zip,
  };
}
