import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../theme';
import { formatSearchSummary, formatSearchTitle } from '../../utils/searchFormatters';
import BackButton from '../BackButton';
import HeaderBar from '../HeaderBar';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';

/** `savedSearch` is a `useSavedSearchToggle` result. */
export default function MatchesHeader({ criteria, center, savedSearch, onEditSearch }) {
  const title = formatSearchTitle(criteria);
  const summary = formatSearchSummary(criteria, center);
  const { isSaved, isPending, toggle } = savedSearch;

  return (
    <HeaderBar>
      <BackButton />
      <Touchable
        aria-label={`Edit search: ${title}, ${summary}`}
        onPress={onEditSearch}
        style={styles.titles}
      >
        <View style={styles.titleRow}>
          <Text variant="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <Icon name="pencil-outline" size={18} color={COLORS.primary} />
        </View>
        <Text variant="caption" numberOfLines={3} maxFontSizeMultiplier={1.4}>
          {summary}
        </Text>
      </Touchable>
      <IconButton
        icon={isSaved ? 'bell-check' : 'bell-plus-outline'}
        label={isSaved ? 'Stop alerts for this search' : 'Save this search'}
        variant={isSaved ? 'primary' : 'neutral'}
        loading={isPending}
        onPress={toggle}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center', marginLeft: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
});
