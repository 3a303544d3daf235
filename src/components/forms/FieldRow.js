import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme';

const MIN_FIELD_WIDTH = 156;

/** Fields side by side. They stack on a narrow phone or with large system text. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
