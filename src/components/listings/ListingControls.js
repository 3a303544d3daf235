import { StyleSheet, View } from 'react-native';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { SPACING } from '../../theme';
import { getListingBadge } from '../../utils/listings';
import Badge from '../Badge';
import IconButton from '../IconButton';
import DeleteListingButton from './DeleteListingButton';
import ShowSwitch from './ShowSwitch';
import StatusChip from './StatusChip';

/** Status, show, edit and delete. A listing that a moderator removed can only be deleted. */
export default function ListingControls({ listingType, listing, name }) {
  const openEditor = useOpenEditor(listingType, listing.id);
  const controlProps = { listingType, listing, name };

  if (listing.isRemoved) {
    return (
      <View style={styles.row}>
        <Badge {...getListingBadge(listingType, listing)} />
        <DeleteListingButton {...controlProps} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <StatusChip {...controlProps} />
      <View style={styles.actions}>
        <ShowSwitch {...controlProps} />
        <IconButton icon="pencil-outline" label={`Edit ${name}`} onPress={openEditor} />
        <DeleteListingButton {...controlProps} />
      </View>
    </View>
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
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
});
