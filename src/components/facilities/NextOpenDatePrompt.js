import { useState } from 'react';
import { useActionGate } from '../../hooks/useActionGate';
import { useListingAction } from '../../hooks/useListingAction';
import { useUpdateFacility } from '../../hooks/useOwnFacilities';
import { useServices } from '../../services/ServicesContext';
import { getToday } from '../../utils/dates';
import { formatDate } from '../../utils/formatters';
import Button from '../Button';
import ListingPrompt from '../listings/ListingPrompt';

function getReopeningChanges({ availableUntil }, availableFrom) {
  const changes = { availableFrom, status: 'available' };
  const endsBeforeOpening = availableUntil !== null && availableUntil < availableFrom;
  return endsBeforeOpening ? { ...changes, availableUntil: null } : changes;
}

/** Renders nothing unless a contract on the own `facility` closed since its date was last set. */
export default function NextOpenDatePrompt({ facility }) {
  const { DatePicker } = useServices();
  const { gateAction } = useActionGate();
  const update = useUpdateFacility();
  const runUpdate = useListingAction(update);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  if (!facility.needsNextOpenDate || facility.isRemoved) return null;

  const handleConfirm = (date) => {
    setIsPickerVisible(false);
    runUpdate(
      { id: facility.id, changes: getReopeningChanges(facility, date) },
      `${facility.label} is open from ${formatDate(date)}`,
    );
  };

  return (
    <>
      <ListingPrompt
        tone="blue"
        title="When is it open next?"
        message={`The contract on ${facility.label} has closed.`}
      >
        <Button
          compact
          variant="neutral"
          label="Open now"
          disabled={update.isPending}
          onPress={() => handleConfirm(getToday())}
        />
        <Button
          compact
          variant="tinted"
          label="Pick a date"
          loading={update.isPending}
          onPress={gateAction(() => setIsPickerVisible(true))}
        />
      </ListingPrompt>
      <DatePicker
        visible={isPickerVisible}
        title="Next open date"
        value={null}
        minimumDate={getToday()}
        onConfirm={handleConfirm}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
