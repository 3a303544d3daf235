import { useEffect } from 'react';
import { create } from 'zustand';

export const useOverlayStore = create(() => ({ openSheetCount: 0 }));

function addToOpenSheetCount(difference) {
  useOverlayStore.setState(({ openSheetCount }) => ({
    openSheetCount: openSheetCount + difference,
  }));
}

/** Counts the calling component as an open sheet for as long as it is mounted. */
export function useOpenSheetRegistration() {
  useEffect(() => {
    addToOpenSheetCount(1);
    return () => addToOpenSheetCount(-1);
  }, []);
}
