import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useListingDeletion } from '../../hooks/useListingDeletion';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { SPACING } from '../../theme';
import { getListingBadge } from '../../utils/listings';
import Badge from '../Badge';
import Button from '../Button';
import IconButton from '../IconButton';
import ShowSwitch from './ShowSwitch';
import StatusChip from './StatusChip';

// The window width at which the longest status and all three controls fit on one line.
const MIN_SINGLE_LINE_WIDTH = 388;

/** Status, show, edit and delete. A listing that a moderator removed can only be deleted. */
export default function ListingControls({ listingType, listing, name }) {
  const controlProps = { listingType, listing, name };
  const { width, fontScale } = useWindowDimensions();
  const openEditor = useOpenEditor(listingType, listing.id);
  const { requestDeletion, isDeleting } = useListingDeletion(controlProps);
  const isSingleLine = width >= MIN_SINGLE_LINE_WIDTH * fontScale;

  const editProps = { icon: 'pencil-outline', onPress: openEditor };
  const deleteProps = { icon: 'trash-can-outline', onPress: requestDeletion, loading: isDeleting };
  const wideButtonProps = { compact: true, variant: 'neutral', style: styles.wideButton };

  if (listing.isRemoved) {
    return (
      <View style={styles.row}>
        <Badge {...getListingBadge(listingType, listing)} />
        <IconButton {...deleteProps} label={`Delete ${name}`} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.row}>
        <StatusChip {...controlProps} />
        <View style={styles.actions}>
          <ShowSwitch {...controlProps} />
          {isSingleLine && <IconButton {...editProps} label={`Edit ${name}`} />}
          {isSingleLine && <IconButton {...deleteProps} label={`Delete ${name}`} />}
        </View>
      </View>
      {!isSingleLine && (
        <View style={styles.buttons}>
          <Button {...wideButtonProps} {...editProps} label="Edit" aria-label={`Edit ${name}`} />
          <Button
            {...wideButtonProps}
            {...deleteProps}
            label="Delete"
            aria-label={`Delete ${name}`}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wideButton: { flexGrow: 1 },
});
