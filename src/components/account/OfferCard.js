import { usePurchaseOffer } from '../../hooks/useMembership';
import { showToast } from '../../store/toastStore';
import Button from '../Button';
import ListRow from '../ListRow';

export default function OfferCard({ offer, isActive }) {
  const { mutate: purchaseOffer, isPending } = usePurchaseOffer();

  const handlePurchase = () =>
    purchaseOffer(offer.id, {
      onSuccess: () => showToast('Thank you for supporting Headroom'),
      onError: () => showToast("The purchase didn't go through. Try again.", 'error'),
    });

  return (
    <ListRow
      tone={isActive ? 'green' : 'slate'}
      title={offer.title}
      subtitle={offer.description}
      badges={[isActive && { label: 'Active', tone: 'green', icon: 'check' }]}
    >
      {!isActive && (
        <Button
          compact
          variant="tinted"
          label={`Buy for ${offer.priceLabel}`}
          loading={isPending}
          onPress={handlePurchase}
        />
      )}
    </ListRow>
  );
}
