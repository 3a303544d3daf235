import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import maxBy from 'lodash/maxBy';
import { listMapPins } from '../api/matches';
import { toViewportParams } from '../utils/mapPins';
import { useProfile } from './useProfile';

// Every pan adds a query, so these leave the cache sooner than others.
const VIEWPORT_GC_TIME_MS = 60 * 60 * 1000;

function findLatestData(queryClient, queryKey) {
  const queries = queryClient.getQueryCache().findAll({ queryKey });
  return maxBy(queries, (query) => query.state.dataUpdatedAt)?.state.data;
}

/**
 * The pins in `viewport`, each with an `id` and the `listingType` and `scope` of `layer`. While a
 * viewport is loading or cannot be loaded, `pins` holds those of the last one that was.
 *
 * @param {{ listingType: 'facility' | 'wanted', scope: 'market' | 'own' }} layer With any filters.
 * @param {import('../services/interfaces').MapViewport | null} viewport
 */
export function useMapPins(layer, viewport, { enabled = true } = {}) {
  const queryClient = useQueryClient();
  const { isVerified } = useProfile();
  const isFocused = useIsFocused();
  const viewportParams = viewport && toViewportParams(viewport);
  // A string, because an object in a key prefix would also match the layers with more filters.
  const layerKey = ['map-pins', JSON.stringify({ ...layer, isVerified })];

  const { data, error, isLoading, refetch } = useQuery({
    queryKey: [...layerKey, viewportParams],
    queryFn: () => listMapPins({ ...layer, ...viewportParams }),
    enabled: enabled && viewport !== null,
    // The tab stays mounted, so this is what refreshes the pins each time the member returns to it.
    subscribed: isFocused,
    gcTime: VIEWPORT_GC_TIME_MS,
  });

  const shownData = enabled ? (data ?? findLatestData(queryClient, layerKey)) : undefined;
  const pins = (shownData?.pins ?? []).map((pin) => ({
    ...pin,
    id: pin.listingId ?? `${layer.scope} ${pin.lat} ${pin.lng}`,
    listingType: layer.listingType,
    scope: layer.scope,
  }));

  return { pins, isLoaded: data !== undefined, isLoading, error, refetch };
}
