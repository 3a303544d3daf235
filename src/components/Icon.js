import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { COLORS } from '../theme';

/** Icons are decorative: the control around one carries the accessibility label. */
export default function Icon({ name, size = 22, color = COLORS.text, style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
