import { useQuery } from '@tanstack/react-query';
import { getZipCode } from '../api/zipCodes';
import { parseZip } from '../utils/parsers';

export function getZipCodeQueryKey(zip) {
  return ['zip-codes', zip];
}

/** Geocodes typed text. `data` is undefined until it is a whole ZIP code, and null when unknown. */
export function useZipCode(text) {
  const { value: zip } = parseZip(text ?? '');

  return useQuery({
    queryKey: getZipCodeQueryKey(zip),
    queryFn: () => getZipCode(zip),
    enabled: Boolean(zip),
    staleTime: Infinity,
  });
}
