import unionBy from 'lodash/unionBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFacilityFits } from '../../hooks/useFits';
import { useOwnFacilities } from '../../hooks/useOwnFacilities';
import { RADII, SIZES, SPACING } from '../../theme';
import { formatBarnSize } from '../../utils/conversationText';
import { joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import QueryState from '../QueryState';
import RadioOption from '../RadioOption';
import Sheet from '../Sheet';
import Skeleton from '../Skeleton';
import SkeletonGroup from '../SkeletonGroup';

const NO_FACILITY = { id: undefined };

function describeFacility({ capacityHead, barnType, status, hidden }) {
  const statusLabel = hidden ? 'Hidden' : LABELS.FacilityStatus[status];
  return joinDetails(formatBarnSize(capacityHead, barnType), statusLabel);
}

/**
 * Lists the barns that fit first, with the best one selected. `onContinue` receives the chosen
 * barn's id, or undefined for none.
 */
export default function AttachBarnSheet({ wantedPost, onContinue, onClose }) {
  const facilitiesQuery = useOwnFacilities();
  const { data: fittingFacilities } = useFacilityFits(wantedPost.id);
  const [choice, setChoice] = useState(null);
  const facilityId = (choice ?? fittingFacilities?.[0])?.id;

  const renderOptions = (facilities) => (
    <View role="radiogroup" aria-label="Your barns" style={styles.options}>
      <RadioOption
        label="No barn"
        description="Just start talking"
        selected={!facilityId}
        onPress={() => setChoice(NO_FACILITY)}
      />
      {unionBy(fittingFacilities, facilities, 'id')
        .filter((facility) => !facility.isRemoved)
        .map((facility) => (
          <RadioOption
            key={facility.id}
            label={facility.label}
            description={describeFacility(facility)}
            selected={facility.id === facilityId}
            onPress={() => setChoice(facility)}
          />
        ))}
    </View>
  );

  return (
    <Sheet
      visible
      title="Attach a barn?"
      subtitle={`${wantedPost.producer.pseudonym} sees its public listing, never its name or address.`}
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
});
