import xor from 'lodash/xor';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import Chip from './Chip';

/**
 * `options` is `[{ value, label, icon? }]`. `value` is an array when `multiple` is set.
 * `clearable` lets a second tap reset a single choice to null. `scrollable` keeps one line.
 */
export default function ChipGroup({
  label,
  options,
  value,
  onChange,
  multiple = false,
  clearable = false,
  scrollable = false,
  disabled = false,
  style,
}) {
  const handlePress = (optionValue) => {
    if (multiple) onChange(xor(value, [optionValue]));
    else onChange(clearable && optionValue === value ? null : optionValue);
  };

  const group = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !scrollable && styles.wrapping, style]}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          selected={multiple ? value.includes(option.value) : value === option.value}
          disabled={disabled}
          onPress={() => handlePress(option.value)}
        />
      ))}
    </View>
  );

  if (!scrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
