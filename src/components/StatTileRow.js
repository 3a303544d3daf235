import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../theme';
import Text from './Text';

/** `tiles` is `[{ value, label, tone? }]`. A tile wraps to the next line before its text clips. */
export default function StatTileRow({ tiles, style }) {
  return (
    <View style={[styles.row, style]}>
      {tiles.filter(Boolean).map(({ value, label, tone }) => {
        const { fill, border, text } = TONES[tone ?? 'slate'];
        return (
          <View
            key={label}
            accessible
            style={[styles.tile, { backgroundColor: fill, borderColor: border }]}
          >
            <Text variant="heading" color={tone ? text : COLORS.text} align="center">
              {value}
            </Text>
            <Text variant="caption" align="center">
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '26%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
});
