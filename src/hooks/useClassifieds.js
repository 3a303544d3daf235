import { useMutation, useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import {
  createClassified,
  deleteClassified,
  getClassified,
  listClassifieds,
  updateClassified,
} from '../api/classifieds';
import { invalidateResources, queryClient } from '../api/queryClient';
import { usePagedQuery } from './usePagedQuery';

// Each pause in typing makes a query of its own, which is not worth keeping for offline use.
const TEXT_SEARCH_OPTIONS = { gcTime: 60_000, meta: { persist: false } };

const getDetailQueryKey = (id, zip = null) => ['classifieds', 'detail', id, zip];

/** `params` is the query of GET /classifieds. */
export function useClassifiedFeed(params) {
  return usePagedQuery({
    queryKey: ['classifieds', 'feed', params],
    fetchPage: (cursor) => listClassifieds({ ...params, cursor }),
    ...(params.text && TEXT_SEARCH_OPTIONS),
  });
}

/** `zip` is where the distance is measured from. */
export function useClassified(id, zip) {
  return useQuery({ queryKey: getDetailQueryKey(id, zip), queryFn: () => getClassified(id, zip) });
}

/** Returns `openClassified(classified)`. The feed's record opens the screen at once, also offline. */
export function useOpenClassified(zip) {
  const router = useRouter();

  return (classified) => {
    queryClient.setQueryData(getDetailQueryKey(classified.id, zip), classified);
    router.push({ pathname: `/classifieds/${classified.id}`, params: zip ? { zip } : {} });
  };
}

// Also runs after a failure, because a request whose response was lost may have been committed.
function invalidateClassifiedQueries() {
  invalidateResources('classifieds', 'conversations');
}

function cacheSavedClassified(classified) {
  queryClient.setQueryData(getDetailQueryKey(classified.id), classified);
  queryClient.setQueriesData({ queryKey: ['classifieds', 'detail', classified.id] }, classified);
}

/** The mutation takes `{ fields, idempotencyKey }`. */
export function useCreateClassified() {
  return useMutation({
    mutationFn: ({ fields, idempotencyKey }) => createClassified(fields, idempotencyKey),
    onSuccess: cacheSavedClassified,
    onSettled: invalidateClassifiedQueries,
  });
}

/** The mutation takes the changed fields. */
export function useUpdateClassified(id) {
  return useMutation({
    mutationFn: (changes) => updateClassified(id, changes),
    onSuccess: cacheSavedClassified,
    onSettled: invalidateClassifiedQueries,
  });
}

export function useDeleteClassified(id, onDeleted) {
  return useMutation({
    mutationFn: () => deleteClassified(id),
    onSuccess: onDeleted,
    onSettled: invalidateClassifiedQueries,
  });
}
