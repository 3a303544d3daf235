import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createSavedSearch, deleteSavedSearch, listSavedSearches } from '../api/alerts';
import { invalidateResources } from '../api/queryClient';
import { requestConfirmation } from '../store/confirmationStore';
import { showErrorToast, showToast } from '../store/toastStore';
import { isSameSearch } from '../utils/searchCriteria';
import { formatSearchArea, formatSearchTitle } from '../utils/searchFormatters';
import { useActionGate } from './useActionGate';
import { usePagedQuery } from './usePagedQuery';

const SAVED_SEARCHES_QUERY_KEY = ['saved-searches'];

export function useSavedSearches() {
  return usePagedQuery({ queryKey: SAVED_SEARCHES_QUERY_KEY, fetchPage: listSavedSearches });
}

function useSavedSearchMutation(mutationFn, successMessage) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => {
      showToast(successMessage);
      invalidateResources('alerts', 'unread-counts');
      return queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_QUERY_KEY });
    },
    onError: showErrorToast,
  });
}

/** `deleteSearch(savedSearch)` asks for confirmation first. */
export function useDeleteSavedSearch() {
  const { gateAction } = useActionGate();
  const { mutate, isPending } = useSavedSearchMutation(deleteSavedSearch, 'Saved search deleted');

  const deleteSearch = gateAction(async (search) => {
    const area = formatSearchArea(search, search.center);
    const isConfirmed = await requestConfirmation({
      icon: 'bell-off-outline',
      title: 'Delete this saved search?',
      message: `You'll stop hearing about barns for ${formatSearchTitle(search)} (${area}), and its alerts are deleted too.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) mutate(search.id);
  });

  return { deleteSearch, isPending };
}

/** `toggle` saves `criteria`, or deletes the saved search that already has them. */
export function useSavedSearchToggle(criteria) {
  const { gateAction } = useActionGate();
  const { data: savedSearches } = useSavedSearches();
  const deletion = useDeleteSavedSearch();
  const creation = useSavedSearchMutation(
    createSavedSearch,
    "Search saved. We'll alert you when a barn fits.",
  );
  const savedSearch = savedSearches?.find((search) => isSameSearch(search, criteria));

  return {
    isSaved: Boolean(savedSearch),
    isPending: creation.isPending || deletion.isPending,
    toggle: savedSearch
      ? () => deletion.deleteSearch(savedSearch)
      : gateAction(() => creation.mutate(criteria)),
  };
}
