import { useRouter } from 'expo-router';
import { useListingForm } from '../../hooks/useListingForm';
import { showToast } from '../../store/toastStore';
import { getToday } from '../../utils/dates';
import { FACILITY_RULES, getFacilityFormValues, validateFacility } from '../../utils/facilityForm';
import { getOptions } from '../../utils/labels';
import ChipField from '../forms/ChipField';
import DateField from '../forms/DateField';
import FieldRow from '../forms/FieldRow';
import FormScreen from '../forms/FormScreen';
import IntegerField from '../forms/IntegerField';
import TextField from '../forms/TextField';
import ZipField from '../forms/ZipField';
import FacilityOptionalFields from './FacilityOptionalFields';
import FacilityPreview from './FacilityPreview';

/** Edits `facility`, or lists a new barn that starts from the fields in `prefill`. */
export default function FacilityEditor({ facility, prefill }) {
  const router = useRouter();

  const handleCreated = ({ label }) => {
    showToast(`${label} is listed`);
    // The list may be filtered to Wanted posts, or show them first.
    router.dismissTo('/listings?listingType=facility');
  };

  const form = useListingForm({
    listingType: 'facility',
    listing: facility,
    defaultValues: getFacilityFormValues(facility ?? prefill),
    rules: FACILITY_RULES,
    validate: validateFacility,
    onCreated: handleCreated,
  });

  return (
    <FormScreen
      form={form}
      title={facility ? 'Edit barn' : 'List a barn'}
      submitLabel={facility ? 'Save changes' : 'List barn'}
    >
      <TextField
        form={form}
        name="label"
        label="Barn name"
        placeholder="Such as Home north"
        hint="Private: only you see this"
        autoComplete="off"
      />
      <FieldRow>
        <ZipField form={form} name="zip" label="ZIP code" hint="Private" />
        <IntegerField form={form} name="capacityHead" label="Capacity" unit="head" />
      </FieldRow>
      <DateField form={form} name="availableFrom" label="Available from" minimumDate={getToday()} />
      <ChipField form={form} name="barnType" label="Barn type" options={getOptions('BarnType')} />
      <FacilityOptionalFields form={form} />
      <FacilityPreview form={form} facility={facility} />
    </FormScreen>
  );
}
