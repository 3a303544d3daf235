import pick from 'lodash/pick';
import { useSearchStore } from '../store/searchStore';
import { useProfile } from './useProfile';

const FILTER_NAMES_BY_LISTING_TYPE = {
  facility: ['startDate', 'endDate', 'biosecurity', 'barnTypes'],
  wanted: ['barnTypes'],
};

/**
 * What Explore shows: facilities to a producer and Wanted posts to an owner. `filters` holds the
 * criteria that apply to that `listingType`, apart from the center and the radius.
 */
export function useExploreSearch() {
  const { profile, activeRole } = useProfile();
  const search = useSearchStore();
  const listingType = activeRole === 'owner' ? 'wanted' : 'facility';
  const center = search.center ?? profile.home;
  const criteria = { ...search.criteria, zip: center.zip };

  return {
    listingType,
    center,
    criteria,
    filters: pick(criteria, FILTER_NAMES_BY_LISTING_TYPE[listingType]),
  };
}
