import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { getOptions } from '../../utils/labels';
import Button from '../Button';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import Text from '../Text';
import AreaButton from './AreaButton';
import SearchBox from './SearchBox';

const CATEGORY_OPTIONS = [{ value: null, label: 'All' }, ...getOptions('ClassifiedCategory')];

export default function FeedFilters({ filters, onChange, onSearch, onPost }) {
  const { category, area, isMine } = filters;

  return (
    <View style={styles.filters}>
      <View style={styles.row}>
        <SearchBox onSearch={onSearch} style={styles.search} />
        <Button compact icon="plus" label="Post" aria-label="Post a classified" onPress={onPost} />
      </View>
      <ChipGroup
        scrollable
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={(nextCategory) => onChange({ category: nextCategory })}
        style={styles.categories}
      />
      <View style={styles.row}>
        {isMine ? (
          <Text variant="caption">Your posts, in any area</Text>
        ) : (
          <AreaButton area={area} onChange={(nextArea) => onChange({ area: nextArea })} />
        )}
        <Chip
          role="checkbox"
          icon="account-outline"
          label="Mine"
          selected={isMine}
          onPress={() => onChange({ isMine: !isMine })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  categories: { gap: SPACING.xs },
  search: { flex: 1 },
});
