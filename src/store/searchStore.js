import { create } from 'zustand';
import { DEFAULT_CRITERIA } from '../utils/searchCriteria';
import { useSessionStore } from './sessionStore';

/** Explore's filters. `center` is the ZipCode of `criteria.zip`, and null for the home ZIP code. */
export const useSearchStore = create(() => ({ criteria: DEFAULT_CRITERIA, center: null }));

/** Without a `center` argument, the search keeps its center. */
export function setSearch(changes, center = useSearchStore.getState().center) {
  useSearchStore.setState(({ criteria }) => ({
    criteria: { ...criteria, ...changes, zip: center?.zip ?? null },
    center,
  }));
}

useSessionStore.subscribe(({ session }, { session: previousSession }) => {
  if (session?.userId !== previousSession?.userId) {
    useSearchStore.setState(useSearchStore.getInitialState());
  }
});
