import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { describeSuggestion } from '../../utils/searchSuggestions';
import Button from '../Button';
import EmptyState from '../EmptyState';

/** `onChange` receives the criteria that a suggestion changes. */
export default function NoMatches({ suggestions, onChange, onEditSearch }) {
  return (
    <EmptyState icon="barn" title="No facilities match — widen radius or tolerance">
      <View style={styles.actions}>
        {suggestions.map(describeSuggestion).map(({ label, changes }, index) => (
          <Button
            key={label}
            compact
            label={label}
            variant={index === 0 ? 'primary' : 'tinted'}
            onPress={() => onChange(changes)}
          />
        ))}
        <Button compact variant="neutral" label="Change search" onPress={onEditSearch} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: SPACING.sm },
});
