import { useMutation, useQuery } from '@tanstack/react-query';
import contract from '../api/contract.json';
import { createPriceReport, getPriceSummary } from '../api/prices';
import { invalidateResources } from '../api/queryClient';
import { setPriceSeries, usePriceSeriesStore } from '../store/priceSeriesStore';
import { useProfile } from './useProfile';

const DEFAULT_CATEGORY = 'finishing_space';
// For a home ZIP code in a territory, which has no price series.
const FALLBACK_STATE = 'IA';

/** Returns `[series, setSeries]`: the state and category shown, starting with the home state. */
export function usePriceSeries() {
  const { profile } = useProfile();
  const { userId, series } = usePriceSeriesStore();
  const homeState = profile.home.state;
  const defaultSeries = {
    state: contract.State.enum.includes(homeState) ? homeState : FALLBACK_STATE,
    category: DEFAULT_CATEGORY,
  };

  return [
    userId === profile.id ? series : defaultSeries,
    (nextSeries) => setPriceSeries(profile.id, nextSeries),
  ];
}

export function usePriceSummary({ state, category }) {
  return useQuery({
    queryKey: ['price-summaries', state, category],
    queryFn: () => getPriceSummary({ state, category }),
  });
}

/** The mutation takes `{ fields, idempotencyKey }`. */
export function useCreatePriceReport() {
  return useMutation({
    mutationFn: ({ fields, idempotencyKey }) => createPriceReport(fields, idempotencyKey),
    onSettled: () => invalidateResources('price-summaries'),
  });
}
