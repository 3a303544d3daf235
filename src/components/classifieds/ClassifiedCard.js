import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../theme';
import { CATEGORY_ICONS, formatAskingPrice, STATUS_BADGES } from '../../utils/classifieds';
import { formatDistance } from '../../utils/formatters';
import Badge from '../Badge';
import Card from '../Card';
import Icon from '../Icon';
import ServerPhoto from '../photos/ServerPhoto';
import Text from '../Text';

// A longer price would break inside the number on a narrow phone.
const MAX_LARGE_PRICE_CENTS = 100_000_000;
const OWN_BADGE = { label: 'Yours', tone: 'green' };

export default function ClassifiedCard({ classified, onPress }) {
  const { title, category, thumbnailUrls, areaName, distanceMiles, status, isOwn } = classified;
  const price = formatAskingPrice(classified);
  const distance = distanceMiles != null && formatDistance(distanceMiles);
  const badge = STATUS_BADGES[status] ?? (isOwn ? OWN_BADGE : null);
  const isActive = status === 'active';

  return (
    <Card
      aria-label={[title, price, badge?.label, areaName, distance].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      {thumbnailUrls.length > 0 ? (
        <ServerPhoto url={thumbnailUrls[0]} style={[styles.photo, !isActive && styles.faded]} />
      ) : (
        <View style={[styles.photo, styles.categoryPicture]}>
          <Icon name={CATEGORY_ICONS[category]} size={48} color={COLORS.primary} />
        </View>
      )}
      {badge && <Badge {...badge} style={styles.badge} />}
      <View style={styles.texts}>
        <Text
          variant={classified.priceCents > MAX_LARGE_PRICE_CENTS ? 'strong' : 'heading'}
          color={isActive ? COLORS.heading : COLORS.textSecondary}
        >
          {price}
        </Text>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.area}>
          {areaName}
        </Text>
        {distance && <Text variant="caption">{distance}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0 },
  photo: {
    aspectRatio: 4 / 3,
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
  faded: { opacity: 0.45 },
  categoryPicture: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: TONES.green.fill,
  },
  badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm },
  texts: { flexGrow: 1, paddingHorizontal: 10, paddingTop: SPACING.sm, paddingBottom: 10 },
  area: { marginTop: 'auto', paddingTop: 2 },
});
