import { useServices } from '../../services/ServicesContext';
import { COLORS, MAP_COLORS } from '../../theme';
import { formatPinLabel } from '../../utils/mapPins';
import { getApproximateAreaCircle } from '../listing-detail/getApproximateAreaCircle';
import MapPin from './MapPin';

const RADIUS_CIRCLE = {
  id: 'search-radius',
  strokeColor: COLORS.primary,
  fillColor: MAP_COLORS.radiusFill,
};

/** A MapView of `pins` that outlines `area` and the approximate area of `selectedPin`. */
export default function PinMap({ area, pins, selectedPin, onPinPress, ...mapProps }) {
  const { MapView } = useServices();
  const circles = [{ ...RADIUS_CIRCLE, ...area }];
  if (selectedPin) circles.push(getApproximateAreaCircle(selectedPin.lat, selectedPin.lng));

  const markers = pins.map((pin) => {
    const isSelected = pin === selectedPin;
    // A selected pin points at the center of its circle.
    const { lat, lng } = (!isSelected && pin.markerPosition) || pin;
    return {
      id: pin.id,
      latitude: lat,
      longitude: lng,
      content: <MapPin pin={pin} isSelected={isSelected} />,
      accessibilityLabel: formatPinLabel(pin),
      isSelected,
      onPress: () => onPinPress(pin),
    };
  });

  return <MapView area={area} markers={markers} circles={circles} {...mapProps} />;
}
