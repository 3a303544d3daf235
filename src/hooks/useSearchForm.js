import { useQueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/ApiError';
import { getZipCode } from '../api/zipCodes';
import { DEFAULT_CRITERIA } from '../utils/searchCriteria';
import { createSearchRules, toSearchInputs, validateSearch } from '../utils/searchForm';
import { useDraftForm } from './useDraftForm';
import { useProfile } from './useProfile';
import { getZipCodeQueryKey } from './useZipCode';

/**
 * The filter sheet's form. `onSearch(criteria, center)` receives the ZipCode of `criteria.zip`, or
 * null for the home ZIP code. `resetFilters` restores the defaults of the fields.
 */
export function useSearchForm({ criteria, requiresHeadCount = false, onSearch }) {
  const queryClient = useQueryClient();
  const { profile } = useProfile();

  const findCenter = async (zip) => {
    if (zip === profile.homeZip) return null;
    const center = await queryClient.ensureQueryData({
      queryKey: getZipCodeQueryKey(zip),
      queryFn: () => getZipCode(zip),
    });
    if (!center) throw new ApiError({ code: 'zip_not_found', field: 'zip' });
    return center;
  };

  const form = useDraftForm({
    defaultValues: toSearchInputs(criteria),
    rules: createSearchRules({ requiresHeadCount }),
    validate: validateSearch,
    onSubmit: async (values) => onSearch(values, await findCenter(values.zip)),
  });

  const resetFilters = () => {
    const headCount = requiresHeadCount ? criteria.headCount : null;
    form.reset(toSearchInputs({ ...DEFAULT_CRITERIA, zip: profile.homeZip, headCount }));
  };

  return { form, resetFilters };
}
