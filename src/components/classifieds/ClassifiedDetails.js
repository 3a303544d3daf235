import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { formatAskingPrice, STATUS_BADGES } from '../../utils/classifieds';
import { formatDaysAgo } from '../../utils/formatters';
import Badge from '../Badge';
import Banner from '../Banner';
import Card from '../Card';
import ApproximateAreaMap from '../listing-detail/ApproximateAreaMap';
import AuthorHeader from '../listing-detail/AuthorHeader';
import PhotoGallery from '../photos/PhotoGallery';
import Text from '../Text';

export default function ClassifiedDetails({ classified }) {
  const { title, body, status, photoUrls, thumbnailUrls, areaName, distanceMiles } = classified;
  const badge = STATUS_BADGES[status];

  return (
    <>
      {photoUrls.length > 0 && (
        <View style={styles.gallery}>
          <PhotoGallery key={photoUrls.join()} {...{ photoUrls, thumbnailUrls }} />
        </View>
      )}
      {status === 'removed' && (
        <Banner
          tone="red"
          icon="flag-outline"
          title="A moderator removed this post"
          message="Only you can see it. It can't be edited or restored."
        />
      )}
      <View style={styles.heading}>
        <View style={styles.priceRow}>
          <Text variant="display" color={badge ? COLORS.textSecondary : COLORS.heading}>
            {formatAskingPrice(classified)}
          </Text>
          {badge && <Badge {...badge} />}
        </View>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption">Posted {formatDaysAgo(classified.createdAt)}</Text>
      </View>
      <Card title="Details">
        <Text selectable>{body}</Text>
      </Card>
      <Card>
        <AuthorHeader member={classified.seller} {...{ areaName, distanceMiles }} />
      </Card>
      <ApproximateAreaMap listing={classified} />
    </>
  );
}

const styles = StyleSheet.create({
  // Cancels ScrollBody's padding, so that the photos reach the screen's edges.
  gallery: { marginTop: -SPACING.lg, marginHorizontal: -SPACING.lg },
  heading: { gap: 2 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
