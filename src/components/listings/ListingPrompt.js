import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../../theme';
import ButtonRow from '../ButtonRow';
import Text from '../Text';

/** A question about one listing. `children` are the buttons that answer it. */
export default function ListingPrompt({ tone = 'amber', title, message, children }) {
  const { fill, border, text } = TONES[tone];

  return (
    <View style={[styles.prompt, { backgroundColor: fill, borderColor: border }]}>
      <View>
        <Text variant="strong" color={text}>
          {title}
        </Text>
        <Text variant="caption" color={text}>
          {message}
        </Text>
      </View>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.control, borderWidth: 1 },
});
