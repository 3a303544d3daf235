import { useMutation, useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import {
  findListedConversation,
  getConversationKey,
  getConversationListKey,
  storeConversation,
} from '../api/conversationCache';
import { getConversation, listConversations, startConversation } from '../api/conversations';
import { showErrorToast } from '../store/toastStore';
import { useFallbackPolling } from './useFallbackPolling';
import { usePagedQuery } from './usePagedQuery';

const ENDED_DEAL_STATUSES = ['closed', 'cancelled'];

function isActive({ readOnlyReason, dealStatus }) {
  return !readOnlyReason && !ENDED_DEAL_STATUSES.includes(dealStatus);
}

function selectLatestFirst({ pages }) {
  const conversations = pages.flatMap((page) => page.items);
  return orderBy(uniqBy(conversations, 'id'), ['lastMessageAt', 'id'], ['desc', 'desc']);
}

/** The user's threads, or with `wantedPostId` those on or linked to that post. */
export function useConversations({ wantedPostId } = {}) {
  return usePagedQuery({
    queryKey: getConversationListKey(wantedPostId),
    fetchPage: (cursor) => listConversations({ cursor, wantedPostId }),
    select: selectLatestFirst,
    refetchInterval: useFallbackPolling(),
  });
}

/** The user's thread on a listing, unless it has ended or is beyond the loaded pages. */
export function useActiveConversation(listingId) {
  const { data: conversations } = useConversations();
  return conversations?.find((item) => item.listingId === listingId && isActive(item));
}

export function useConversation(conversationId) {
  return useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: () => getConversation(conversationId),
    // The list's copy opens the thread at once, and also offline.
    initialData: () => findListedConversation(conversationId),
    refetchInterval: useFallbackPolling(),
  });
}

/** `startAndOpenConversation` takes a NewConversation. */
export function useStartConversation() {
  const router = useRouter();

  const { mutate, isPending } = useMutation({
    mutationFn: startConversation,
    onSuccess: storeConversation,
    onError: showErrorToast,
  });

  return {
    isStarting: isPending,
    // A callback of `mutate` is dropped once the user has left the screen.
    startAndOpenConversation: (request) =>
      mutate(request, { onSuccess: ({ id }) => router.push(`/conversations/${id}`) }),
  };
}
