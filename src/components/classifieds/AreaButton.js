import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { useZipCode } from '../../hooks/useZipCode';
import { COLORS, SIZES, SPACING } from '../../theme';
import { formatTown, joinDetails } from '../../utils/formatters';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import AreaSheet from './AreaSheet';

/** Names the feed's area and opens the sheet that changes it. */
export default function AreaButton({ area, onChange }) {
  const { profile } = useProfile();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: searchedZipCode } = useZipCode(area.zip);
  const zipCode = area.zip === profile.homeZip ? profile.home : searchedZipCode;
  const centerName = zipCode ? formatTown(zipCode) : area.zip;
  const label = area.radiusMiles ? joinDetails(centerName, `${area.radiusMiles} mi`) : 'Anywhere';

  const handleApply = (nextArea) => {
    setIsSheetVisible(false);
    onChange(nextArea);
  };

  return (
    <>
      <Touchable
        aria-label={`Search area, ${label}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="map-marker-radius-outline" size={20} color={COLORS.primary} />
        <Text variant="label" color={COLORS.primary} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={20} color={COLORS.primary} />
      </Touchable>
      {isSheetVisible && (
        <AreaSheet area={area} onApply={handleApply} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
