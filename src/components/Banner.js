import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../theme';
import Icon from './Icon';
import Text from './Text';

/** A tinted note. `fullWidth` makes it a strip under a header. `children` follow the message. */
export default function Banner({
  tone = 'slate',
  icon,
  title,
  message,
  fullWidth = false,
  role,
  style,
  children,
}) {
  const { fill, border, text } = TONES[tone];

  return (
    <View
      role={role}
      style={[
        styles.banner,
        fullWidth ? styles.strip : styles.boxed,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={20} color={text} />}
      <View style={styles.texts}>
        {title && (
          <Text variant="label" color={text}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant={fullWidth && !title ? 'label' : 'caption'} color={text}>
            {message}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.sm },
  strip: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  boxed: { padding: SPACING.md, borderRadius: RADII.control, borderWidth: 1 },
  texts: { flex: 1 },
});
