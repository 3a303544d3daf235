import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';

/** Buttons side by side, the last one widest. They stack when their labels do not fit. */
export default function ButtonRow({ children, style }) {
  const buttons = Children.toArray(children);

  return (
    <View style={[styles.row, style]}>
      {buttons.map((button, index) => (
        <View key={button.key} style={index === buttons.length - 1 ? styles.main : styles.other}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  main: { flexGrow: 3, flexShrink: 1 },
  other: { flexGrow: 1, flexShrink: 1 },
});
