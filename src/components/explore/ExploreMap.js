import { useRouter } from 'expo-router';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { showVerificationNotice } from '../../hooks/useActionGate';
import { useMapPins } from '../../hooks/useMapPins';
import { useProfile } from '../../hooks/useProfile';
import { SIZES, SPACING } from '../../theme';
import { getClusterArea, getRevealArea, getZoomedOutArea } from '../../utils/mapPins';
import { positionPins } from '../../utils/pinLayout';
import MapStatus from './MapStatus';
import PinMap from './PinMap';
import SelectedPinCard from './SelectedPinCard';

const OWN_FACILITY_LAYER = { listingType: 'facility', scope: 'own' };

// High enough to leave the map provider's attribution visible.
const OVERLAY_BOTTOM = 28;

// The part of the map that the selected pin's card covers, with room for the pin's circle.
const CARD_AREA_HEIGHT = 220;

/**
 * `search` is a `useExploreSearch` result, and `topInset` the height of the controls over the map.
 * `action` floats at the bottom while no pin is selected.
 * `ref.showCenter(zipCode)` fits the search radius around that ZIP code.
 */
export default function ExploreMap({ ref, search, topInset, action }) {
  const { listingType, center, criteria, filters } = search;
  const router = useRouter();
  const { isVerified } = useProfile();
  const { height: windowHeight } = useWindowDimensions();
  const mapRef = useRef(null);
  const [viewport, setViewport] = useState(null);
  const [selectedPinId, setSelectedPinId] = useState(null);
  const market = useMapPins({ listingType, scope: 'market', ...filters }, viewport);
  const ownFacilities = useMapPins(OWN_FACILITY_LAYER, viewport, {
    enabled: isVerified && listingType === 'wanted',
  });

  const getSearchArea = ({ lat, lng }) => ({
    latitude: lat,
    longitude: lng,
    radiusMiles: criteria.radiusMiles,
  });
  useImperativeHandle(ref, () => ({
    showCenter: (zipCode) => mapRef.current.fitArea(getSearchArea(zipCode)),
  }));

  const handleClusterPress = ({ bounds, count, scope, listingType: clusterType }) => {
    const area = getClusterArea(bounds, viewport.zoom);
    if (area) {
      mapRef.current.fitArea(area);
    } else {
      const params = { listingType: clusterType, scope, count, ...bounds };
      router.push({ pathname: '/map-cluster', params });
    }
  };

  const handleListingPress = (pin) => {
    setSelectedPinId(pin.id);
    const area = getRevealArea(pin, viewport.bounds, CARD_AREA_HEIGHT / windowHeight);
    if (area) mapRef.current.fitArea(area);
  };

  const handlePinPress = (pin) => {
    if (!isVerified) showVerificationNotice();
    else if (pin.listingId) handleListingPress(pin);
    else handleClusterPress(pin);
  };

  const pins = viewport
    ? [...positionPins(ownFacilities.pins, market.pins, viewport.zoom), ...market.pins]
    : [];
  const selectedPin = pins.find((pin) => pin.id === selectedPinId);

  return (
    <View style={StyleSheet.absoluteFill}>
      <PinMap
        ref={mapRef}
        area={getSearchArea(center)}
        insets={{ top: topInset, bottom: OVERLAY_BOTTOM + (action ? SIZES.control : 0) }}
        pins={pins}
        selectedPin={selectedPin}
        onPinPress={handlePinPress}
        onRegionChange={setViewport}
        onPress={() => setSelectedPinId(null)}
        accessibilityLabel={listingType === 'wanted' ? 'Map of Wanted posts' : 'Map of barns'}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.overlay}>
        {selectedPin ? (
          <SelectedPinCard pin={selectedPin} criteria={criteria} />
        ) : (
          <MapStatus
            market={market}
            listingType={listingType}
            onZoomOut={() => mapRef.current.fitArea(getZoomedOutArea(viewport.bounds))}
          />
        )}
        {!selectedPin && action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: OVERLAY_BOTTOM,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
