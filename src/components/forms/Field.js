import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import Text from '../Text';

/** The label, hint and error around one control. `summary` is shown at the label's right. */
export default function Field({
  form,
  name,
  label,
  optional = false,
  summary,
  hint,
  error,
  style,
  children,
}) {
  const registerNode = (node) => {
    form.fieldNodes.set(name, node);
  };

  return (
    <View ref={registerNode} collapsable={false} style={[styles.field, style]}>
      <View style={styles.labels}>
        <Text variant="strong" style={styles.label}>
          {label}
          {optional && <Text variant="caption"> (optional)</Text>}
        </Text>
        {summary ? (
          <Text variant="strong" color={COLORS.primary}>
            {summary}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="label" color={COLORS.dangerText}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
