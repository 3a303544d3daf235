import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** Collapsed fields of `form`. The section opens by itself when one of `fieldNames` is invalid. */
export default function OptionalSection({ form, fieldNames, title, description, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasError = fieldNames.some((name) => form.formState.errors[name]);
  if (hasError && !isExpanded) setIsExpanded(true);

  // The fields stay mounted, because only a mounted field can receive the server's error.
  return (
    <>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <View style={styles.texts}>
          <Text variant="strong">
            {title}
            <Text variant="caption"> (optional)</Text>
          </Text>
          <Text variant="caption">{description}</Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={COLORS.textSecondary} />
      </Touchable>
      <View style={isExpanded ? styles.fields : styles.collapsed}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.page,
  },
  texts: { flex: 1 },
  fields: { gap: SPACING.lg },
  collapsed: { display: 'none' },
});
