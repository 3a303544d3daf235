import { showErrorToast, showToast } from '../store/toastStore';
import { useActionGate } from './useActionGate';

/**
 * Returns `runAction(variables, successMessage)`, which runs a one-tap `mutation` when the member
 * is verified and online, and reports its outcome in a toast.
 */
export function useListingAction(mutation) {
  const { gateAction } = useActionGate();

  // `mutate` drops its callbacks once the caller unmounts, which a success often causes.
  return gateAction((variables, successMessage) =>
    mutation.mutateAsync(variables).then(() => showToast(successMessage), showErrorToast),
  );
}
