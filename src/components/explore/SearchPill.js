import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../theme';
import { formatCount, joinDetails } from '../../utils/formatters';
import {
  formatSearchArea,
  formatSearchSummary,
  formatSearchTitle,
} from '../../utils/searchFormatters';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

function describeSearch({ listingType, criteria, center }) {
  if (listingType === 'wanted') {
    const typeCount = criteria.barnTypes.length;
    return {
      title: 'Who needs space?',
      summary: joinDetails(
        formatSearchArea(criteria, center),
        typeCount > 0 && formatCount(typeCount, 'barn type'),
      ),
    };
  }
  return {
    title: criteria.headCount ? formatSearchTitle(criteria) : 'How many head?',
    summary: formatSearchSummary(criteria, center),
  };
}

/** `search` is a `useExploreSearch` result. */
export default function SearchPill({ search, onPress }) {
  const { title, summary } = describeSearch(search);

  return (
    <Touchable aria-label={`${title} ${summary}. Filters`} onPress={onPress} style={styles.pill}>
      <Icon name="magnify" size={24} color={COLORS.primary} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {summary}
        </Text>
      </View>
      <View style={styles.filterIcon}>
        <Icon name="tune-variant" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: SPACING.xxl,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
    ...SHADOWS.floating,
  },
  texts: { flex: 1 },
  filterIcon: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.input,
  },
});
