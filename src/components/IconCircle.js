import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../theme';
import Icon from './Icon';

export default function IconCircle({ icon, tone = 'green', size = 72 }) {
  const { fill, border, text } = TONES[tone];

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: fill, borderColor: border },
      ]}
    >
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
  },
});
