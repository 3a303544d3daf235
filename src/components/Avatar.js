import { StyleSheet, View } from 'react-native';
import { AVATAR_COLORS, RADII } from '../theme';
import Text from './Text';

/** A pastel initial. The colour derives from `name`, so a member looks the same on every screen. */
export default function Avatar({ name, size = 42 }) {
  const characters = [...name.trim()];
  const checksum = characters.reduce((sum, character) => sum + character.codePointAt(0), 0);
  const { fill, text } = AVATAR_COLORS[checksum % AVATAR_COLORS.length];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Text variant={size > 48 ? 'title' : 'heading'} color={text} allowFontScaling={false}>
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
