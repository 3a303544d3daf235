import { showErrorToast, showToast } from '../store/toastStore';
import { useActionGate } from './useActionGate';

/**
 * Returns `runAction(variables, successMessage)`, which runs a one-tap `mutation` when the member
 * is verified and online, and reports its outcome in a toast. `successMessage` is a string, or a
 * function of the response.
 */
export function useListingAction(mutation) {
  const { gateAction } = useActionGate();

  // `mutate` drops its callbacks once the caller unmounts, which a success often causes.
  return gateAction(async (variables, successMessage) => {
    try {
      const response = await mutation.mutateAsync(variables);
      showToast(typeof successMessage === 'function' ? successMessage(response) : successMessage);
    } catch (error) {
      showErrorToast(error);
    }
  });
}
