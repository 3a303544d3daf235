import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function MenuRow({
  icon,
  label,
  description,
  destructive = false,
  hasChevron = false,
  disabled,
  onPress,
}) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={destructive ? COLORS.dangerText : COLORS.textSecondary} />}
      <View style={styles.texts}>
        <Text variant="strong" color={destructive ? COLORS.dangerText : COLORS.text}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {hasChevron && <Icon name="chevron-right" color={COLORS.textSecondary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
