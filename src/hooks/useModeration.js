import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
  createFlag,
  liftSuspension,
  listFlaggedContent,
  listReviewUsers,
  resolveFlag,
  setVerification,
  suspendUser,
} from '../api/moderation';
import { usePagedQuery } from './usePagedQuery';

// The queues hold other members' real names and messages, so they are never written to storage.
const QUEUE_META = { persist: false };

export function useCreateFlag() {
  return useMutation({
    mutationFn: ({ idempotencyKey, ...flag }) => createFlag(flag, idempotencyKey),
  });
}

/** @param {'pending' | 'suspended'} queue */
export function useReviewUsers(queue) {
  return usePagedQuery({
    queryKey: ['moderation', 'users', queue],
    fetchPage: (cursor) => listReviewUsers(queue, cursor),
    meta: QUEUE_META,
  });
}

export function useFlaggedContent() {
  return usePagedQuery({
    queryKey: ['moderation', 'flags'],
    fetchPage: listFlaggedContent,
    meta: QUEUE_META,
  });
}

// A decision changes what the market shows too, and a refusal means that the queue is out of date.
function useDecisionMutation(mutationFn) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
}

export function useSetVerification() {
  return useDecisionMutation(setVerification);
}

export function useSuspendUser() {
  return useDecisionMutation(suspendUser);
}

export function useLiftSuspension() {
  return useDecisionMutation(liftSuspension);
}

export function useResolveFlag() {
  return useDecisionMutation(resolveFlag);
}
