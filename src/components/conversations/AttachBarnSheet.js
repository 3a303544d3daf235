import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnFacilities } from '../../hooks/useOwnFacilities';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../../theme';
import { formatBarnSize } from '../../utils/conversationText';
import { joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Icon from '../Icon';
import QueryState from '../QueryState';
import Sheet from '../Sheet';
import Skeleton from '../Skeleton';
import SkeletonGroup from '../SkeletonGroup';
import Text from '../Text';
import Touchable from '../Touchable';

function BarnOption({ label, description, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? COLORS.primary : COLORS.textSecondary}
      />
      <View style={styles.texts}>
        <Text variant="strong">{label}</Text>
        <Text variant="caption">{description}</Text>
      </View>
    </Touchable>
  );
}

function describeFacility({ capacityHead, barnType, status, hidden }) {
  const statusLabel = hidden ? 'Hidden' : LABELS.FacilityStatus[status];
  return joinDetails(formatBarnSize(capacityHead, barnType), statusLabel);
}

/** `onContinue` receives the id of the chosen barn, or undefined for none. */
export default function AttachBarnSheet({ recipientName, onContinue, onClose }) {
  const facilitiesQuery = useOwnFacilities();
  const [facilityId, setFacilityId] = useState();

  const renderOptions = (facilities) => (
    <View role="radiogroup" aria-label="Your barns" style={styles.options}>
      <BarnOption
        label="No barn"
        description={facilities.length > 0 ? 'Just start talking' : "You haven't listed one yet"}
        isSelected={!facilityId}
        onPress={() => setFacilityId(undefined)}
      />
      {facilities
        .filter((facility) => !facility.isRemoved)
        .map((facility) => (
          <BarnOption
            key={facility.id}
            label={facility.label}
            description={describeFacility(facility)}
            isSelected={facility.id === facilityId}
            onPress={() => setFacilityId(facility.id)}
          />
        ))}
    </View>
  );

  return (
    <Sheet
      visible
      title="Attach a barn?"
      subtitle={`${recipientName} sees its public listing, never its name or address.`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="neutral" label="Cancel" onPress={onClose} />
          <Button label="Continue" onPress={() => onContinue(facilityId)} />
        </ButtonRow>
      }
    >
      <QueryState
        query={facilitiesQuery}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={SIZES.button} radius={RADII.control} />
            <Skeleton height={SIZES.button} radius={RADII.control} />
          </SkeletonGroup>
        }
      >
        {renderOptions}
      </QueryState>
      {facilitiesQuery.hasNextPage && (
        <Button
          variant="text"
          label="Show more barns"
          loading={facilitiesQuery.isFetchingNextPage}
          onPress={facilitiesQuery.fetchNextPage}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  selectedOption: { borderColor: COLORS.primary, backgroundColor: TONES.green.fill },
  texts: { flex: 1 },
});
