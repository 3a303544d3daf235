import { useMutation } from '@tanstack/react-query';
import round from 'lodash/round';
import { getNearestZipCode } from '../api/location';
import { useServices } from '../services/ServicesContext';
import { setSearch } from '../store/searchStore';
import { showToast } from '../store/toastStore';
import { formatTown } from '../utils/formatters';
import { useProfile } from './useProfile';

// About half a mile, which finds the ZIP code without sending the phone's exact position.
const COORDINATE_PRECISION = 2;

const FAILURE_MESSAGES = {
  denied: 'Location is off.',
  unavailable: "Couldn't find your location.",
};

async function findNearestZipCode(location) {
  const { status, latitude, longitude } = await location.getCurrentPosition();
  if (status !== 'found') return { failure: status, center: null };

  const center = await getNearestZipCode({
    lat: round(latitude, COORDINATE_PRECISION),
    lng: round(longitude, COORDINATE_PRECISION),
  }).catch(() => null);
  return { failure: center ? null : 'unavailable', center };
}

/** A mutation that centers the search on the phone's location, or else on the home ZIP code. */
export function useDeviceLocation({ onCentered }) {
  const { location } = useServices();
  const { profile } = useProfile();

  return useMutation({
    mutationFn: () => findNearestZipCode(location),
    onSuccess: ({ failure, center }) => {
      setSearch({}, center);
      onCentered(center ?? profile.home);
      if (failure) {
        const home = formatTown(profile.home);
        showToast(`${FAILURE_MESSAGES[failure]} Using your home ZIP in ${home}.`, 'info');
      }
    },
  });
}
