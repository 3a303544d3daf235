import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { useZipCode } from '../../hooks/useZipCode';
import { SPACING } from '../../theme';
import { FACILITY_RULES } from '../../utils/facilityForm';
import { formatAvailability, formatRate } from '../../utils/facilityFormatters';
import { formatNumber } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import Banner from '../Banner';
import Text from '../Text';
import FacilityCard from './FacilityCard';

function getBadges(inputs) {
  const { availableFrom, barnType, rateIncludes, ventilation, feeding, biosecurity } = inputs;
  const { value: rateCents } = FACILITY_RULES.askingRateCents(inputs.askingRateCents);

  return [
    availableFrom && { label: formatAvailability(inputs), tone: 'green' },
    barnType && { label: LABELS.BarnType[barnType] },
    rateCents && { label: formatRate(rateCents) },
    ...rateIncludes.map((inclusion) => ({ label: `${LABELS.RateInclusion[inclusion]} included` })),
    ventilation && { label: `${LABELS.Ventilation[ventilation]} ventilation` },
    feeding && { label: `${LABELS.Feeding[feeding]} feeding` },
    ...biosecurity.map((tag) => ({ label: LABELS.BiosecurityTag[tag] })),
  ];
}

/** The public side of the editor's `form`. `facility` is the saved record, when there is one. */
export default function FacilityPreview({ form, facility }) {
  const { profile } = useProfile();
  const inputs = useWatch({ control: form.control });
  const { data: zipCode } = useZipCode(inputs.zip);
  const { value: capacityHead } = FACILITY_RULES.capacityHead(inputs.capacityHead);
  const notes = inputs.notes.trim();

  // A saved barn's county is that of its blurred point, which may not be the ZIP code's county.
  const isZipSaved = facility?.zip === inputs.zip;
  const areaName = (isZipSaved ? facility : zipCode)?.areaName ?? 'Your county';

  return (
    <View role="group" aria-label="What producers see" style={styles.preview}>
      <Text variant="strong" role="heading">
        What producers see
      </Text>
      <FacilityCard
        facility={{ owner: profile, areaName, status: facility?.status ?? 'available' }}
        figure={capacityHead ? formatNumber(capacityHead) : '—'}
        badges={getBadges(inputs)}
        onPress={null}
      >
        {notes && <Text variant="caption">{notes}</Text>}
      </FacilityCard>
      <Banner
        icon="shield-lock-outline"
        message="The map shows a spot up to 5 miles from the ZIP code's center. Your own name stays private until you share it in a chat."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm },
});
