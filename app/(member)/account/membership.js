import OfferCard from '../../../src/components/account/OfferCard';
import BackHeader from '../../../src/components/BackHeader';
import Banner from '../../../src/components/Banner';
import Button from '../../../src/components/Button';
import ListSkeleton from '../../../src/components/ListSkeleton';
import QueryState from '../../../src/components/QueryState';
import Screen from '../../../src/components/Screen';
import ScrollBody from '../../../src/components/ScrollBody';
import { useMembership, useRestorePurchases } from '../../../src/hooks/useMembership';
import { showToast } from '../../../src/store/toastStore';

export default function MembershipScreen() {
  const query = useMembership();
  const { mutate: restorePurchases, isPending: isRestoring } = useRestorePurchases();

  const handleRestore = () =>
    restorePurchases(undefined, {
      onSuccess: (entitlements) =>
        entitlements.length > 0
          ? showToast('Purchases restored')
          : showToast('No earlier purchases found', 'info'),
      onError: () => showToast("We couldn't reach the store. Try again.", 'error'),
    });

  return (
    <Screen header={<BackHeader title="Membership" />}>
      <ScrollBody>
        <Banner
          tone="green"
          icon="star-circle-outline"
          message="Every feature is open to every verified member. A membership supports Headroom."
        />
        <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
          {({ offers, entitlements }) =>
            offers.map((offer) => (
              <OfferCard
                key={offer.id}
                offer={offer}
                isActive={entitlements.some(({ offerId }) => offerId === offer.id)}
              />
            ))
          }
        </QueryState>
        <Button
          variant="text"
          label="Restore purchases"
          loading={isRestoring}
          onPress={handleRestore}
        />
      </ScrollBody>
    </Screen>
  );
}
