import { View } from 'react-native';
import { COLORS, RADII } from '../theme';

export default function Skeleton({ width = '100%', height = 16, radius = RADII.badge, style }) {
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: COLORS.border }, style]}
    />
  );
}
