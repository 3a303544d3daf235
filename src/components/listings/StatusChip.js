import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActionGate } from '../../hooks/useActionGate';
import { useListingAction } from '../../hooks/useListingAction';
import { useUpdateListing } from '../../hooks/useListingMutations';
import { SIZES, SPACING } from '../../theme';
import { getOptions, STATUS_TONES } from '../../utils/labels';
import { getListingBadge, getStatusLabel, LISTING_TYPES } from '../../utils/listings';
import Badge from '../Badge';
import Banner from '../Banner';
import RadioOption from '../RadioOption';
import Sheet from '../Sheet';
import Touchable from '../Touchable';

function describeHeldStatus(listingType, status) {
  return `A deal in Chats keeps this ${getStatusLabel(listingType, status)} until it is closed or cancelled.`;
}

/** An own listing's status. A tap opens the sheet that sets its manual status. */
export default function StatusChip({ listingType, listing, name }) {
  const { gateAction } = useActionGate();
  const update = useUpdateListing(listingType);
  const runUpdate = useListingAction(update);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { statusEnumName, statusDescriptions } = LISTING_TYPES[listingType];
  const badge = getListingBadge(listingType, listing);

  const getSuccessMessage = ({ status, manualStatus }) =>
    status === manualStatus
      ? `Marked ${getStatusLabel(listingType, status)}`
      : `Saved. ${describeHeldStatus(listingType, status)}`;

  const handleSelect = (status) => {
    setIsSheetVisible(false);
    if (status === listing.manualStatus) return;
    runUpdate({ id: listing.id, changes: { status } }, getSuccessMessage);
  };

  return (
    <>
      <Touchable
        aria-label={`Status of ${name}, ${badge.label}`}
        disabled={update.isPending}
        onPress={gateAction(() => setIsSheetVisible(true))}
        style={styles.chip}
      >
        <Badge {...badge} icon="menu-down" style={styles.badge} />
      </Touchable>
      <Sheet
        visible={isSheetVisible}
        title="Set status"
        subtitle={name}
        onClose={() => setIsSheetVisible(false)}
      >
        <View style={styles.options}>
          {listing.status !== listing.manualStatus && (
            <Banner
              tone={STATUS_TONES[listing.status]}
              icon="handshake-outline"
              message={`${describeHeldStatus(listingType, listing.status)} After that, it takes the status you choose here.`}
            />
          )}
          <View role="radiogroup" aria-label="Status" style={styles.options}>
            {getOptions(statusEnumName).map(({ value, label }) => (
              <RadioOption
                key={value}
                label={label}
                description={statusDescriptions[value]}
                tone={STATUS_TONES[value]}
                selected={value === listing.manualStatus}
                onPress={() => handleSelect(value)}
              />
            ))}
          </View>
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  badge: { flexDirection: 'row-reverse', gap: 0, paddingRight: 2 },
  options: { gap: SPACING.sm },
});
