import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';

const MEMBERSHIP_QUERY_KEY = ['membership'];

/** `data` is `{ offers, entitlements }`, from the Billing service. */
export function useMembership() {
  const { billing } = useServices();

  return useQuery({
    queryKey: MEMBERSHIP_QUERY_KEY,
    queryFn: async () => {
      const [offers, entitlements] = await Promise.all([
        billing.getOffers(),
        billing.entitlements(),
      ]);
      return { offers, entitlements };
    },
    meta: { persist: false },
  });
}

function useBillingMutation(mutationFn) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBERSHIP_QUERY_KEY }),
  });
}

export function usePurchaseOffer() {
  const { billing } = useServices();
  return useBillingMutation((offerId) => billing.purchase(offerId));
}

export function useRestorePurchases() {
  const { billing } = useServices();
  return useBillingMutation(() => billing.restore());
}
