import { getErrorMessage } from '../../utils/errorMessages';
import MapNotice from './MapNotice';

/** Says why the map has no current pins. `market` is a `useMapPins` result. */
export default function MapStatus({ market, listingType, onZoomOut }) {
  const { pins, isLoaded, isLoading, error, refetch } = market;
  const noun = listingType === 'wanted' ? 'Wanted posts' : 'barns';
  // The offline banner already explains pins that come from the cache.
  const isShowingCache = error?.code === 'network_unavailable' && pins.length > 0;

  if (error && !isShowingCache) {
    return (
      <MapNotice message={getErrorMessage(error)} action={{ label: 'Retry', onPress: refetch }} />
    );
  }
  if (pins.length > 0) return null;
  if (isLoading) return <MapNotice isLoading message={`Loading ${noun}`} />;
  if (!isLoaded) return null;
  return (
    <MapNotice
      message={`No ${noun} in this area`}
      action={{ label: 'Zoom out', onPress: onZoomOut }}
    />
  );
}
