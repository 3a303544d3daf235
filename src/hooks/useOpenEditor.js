import { useRouter } from 'expo-router';
import { LISTING_TYPES } from '../utils/listings';
import { useActionGate } from './useActionGate';

/** Returns a handler that opens the editor of an own listing, or explains why it is disabled. */
export function useOpenEditor(listingType, id) {
  const router = useRouter();
  const { gateAction } = useActionGate();

  return gateAction(() => router.push(`${LISTING_TYPES[listingType].path}/${id}/edit`));
}
