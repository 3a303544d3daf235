import { create } from 'zustand';

/** The `{ state, category }` that `userId` last chose on the Prices screen, or reported. */
export const usePriceSeriesStore = create(() => ({ userId: null, series: null }));

export function setPriceSeries(userId, { state, category }) {
  usePriceSeriesStore.setState({ userId, series: { state, category } });
}
