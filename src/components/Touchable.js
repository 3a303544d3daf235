import { Pressable, StyleSheet } from 'react-native';
import { OPACITY } from '../theme';

/** The base of every control: a Pressable with a role, press feedback and a disabled look. */
export default function Touchable({ role = 'button', disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
