import { useWatch } from 'react-hook-form';
import { getToday } from '../../utils/dates';
import { getOptions } from '../../utils/labels';
import ChipField from '../forms/ChipField';
import DateField from '../forms/DateField';
import MoneyField from '../forms/MoneyField';
import TextField from '../forms/TextField';
import OptionalSection from '../listings/OptionalSection';

const FIELD_NAMES = [
  'availableUntil',
  'askingRateCents',
  'rateIncludes',
  'ventilation',
  'feeding',
  'biosecurity',
  'streetPrivate',
  'notes',
];

export default function FacilityOptionalFields({ form }) {
  const availableFrom = useWatch({ control: form.control, name: 'availableFrom' });
  const today = getToday();

  return (
    <OptionalSection
      form={form}
      fieldNames={FIELD_NAMES}
      title="More details"
      description="End date, rate, equipment, biosecurity, address and notes"
    >
      <DateField
        form={form}
        name="availableUntil"
        label="Available until"
        placeholder="No end date"
        minimumDate={availableFrom > today ? availableFrom : today}
        optional
      />
      <MoneyField
        form={form}
        name="askingRateCents"
        label="Asking rate"
        unit="per space per year"
        optional
      />
      <ChipField
        form={form}
        name="rateIncludes"
        label="Rate includes"
        options={getOptions('RateInclusion')}
        multiple
        optional
      />
      <ChipField
        form={form}
        name="ventilation"
        label="Ventilation"
        options={getOptions('Ventilation')}
        optional
      />
      <ChipField
        form={form}
        name="feeding"
        label="Feeding"
        options={getOptions('Feeding')}
        optional
      />
      <ChipField
        form={form}
        name="biosecurity"
        label="Biosecurity"
        options={getOptions('BiosecurityTag')}
        multiple
        optional
      />
      <TextField
        form={form}
        name="streetPrivate"
        label="Street address"
        hint="Private. Never shown to anyone else, even in a chat."
        autoComplete="street-address"
        autoCapitalize="words"
        optional
      />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Rooms, load-out, washing between groups"
        hint="Producers see this. Leave out your name, address and phone."
        multiline
        optional
      />
    </OptionalSection>
  );
}
