import upperFirst from 'lodash/upperFirst';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { formatDaysAgo, formatNumber, formatTown } from '../../utils/formatters';
import Badge from '../Badge';
import FacilityCard from '../facilities/FacilityCard';
import Text from '../Text';
import WantedPostCard from '../wanted-posts/WantedPostCard';

function formatReason({ facility, wantedPost, savedSearch, ownWantedPost, ownFacility }) {
  if (ownFacility) {
    const { label, capacityHead } = ownFacility;
    return capacityHead < wantedPost.headCount
      ? `${label} can take ${formatNumber(capacityHead)} of these`
      : `Fits your barn ${label}`;
  }
  if (ownWantedPost) {
    const headCount = formatNumber(ownWantedPost.headCount);
    return facility.capacityHead < ownWantedPost.headCount
      ? `Holds part of your ${headCount}-head Wanted post`
      : `Fits your ${headCount}-head Wanted post`;
  }
  const { headCount, center } = savedSearch;
  return `Fits your search for ${formatNumber(headCount)} head near ${formatTown(center)}`;
}

export default function AlertRow({ alert, isNew }) {
  const { facility, wantedPost, savedSearch, ownWantedPost } = alert;

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        {isNew && <Badge label="New" tone="green" />}
        <Text variant="label" style={styles.reason}>
          {formatReason(alert)}
        </Text>
        <Text variant="small">{upperFirst(formatDaysAgo(alert.createdAt))}</Text>
      </View>
      {facility ? (
        <FacilityCard
          facility={facility}
          search={savedSearch ?? { ...ownWantedPost, wantedPostId: ownWantedPost.id }}
        />
      ) : (
        <WantedPostCard wantedPost={wantedPost} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  reason: { flex: 1 },
});
