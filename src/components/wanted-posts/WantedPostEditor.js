import { useRouter } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useListingForm } from '../../hooks/useListingForm';
import { useWeightSuggestions } from '../../hooks/useWeightSuggestions';
import { showToast } from '../../store/toastStore';
import { getToday } from '../../utils/dates';
import { formatFullDate } from '../../utils/formatters';
import { getOptions } from '../../utils/labels';
import {
  getEndDate,
  getWantedPostFormValues,
  validateWantedPost,
  WANTED_POST_RULES,
} from '../../utils/wantedPostForm';
import Banner from '../Banner';
import ChipField from '../forms/ChipField';
import DateField from '../forms/DateField';
import FieldRow from '../forms/FieldRow';
import FormScreen from '../forms/FormScreen';
import IntegerField from '../forms/IntegerField';
import TextField from '../forms/TextField';
import ZipField from '../forms/ZipField';
import RadiusField from '../search/RadiusField';

function getEndDateHint(startDate, durationInput) {
  const { value: durationWeeks } = WANTED_POST_RULES.durationWeeks(durationInput);
  if (!startDate || !durationWeeks) return 'Suggested from the weights';
  return `Pigs out ${formatFullDate(getEndDate(startDate, durationWeeks))}`;
}

/**
 * Edits `wantedPost`, or starts a new post from the fields in `prefill` and calls `onCreated` once it
 * is saved. `notice` is shown above the fields.
 */
export default function WantedPostEditor({ wantedPost, prefill, notice, onCreated }) {
  const router = useRouter();

  const handleCreated = ({ id }) => {
    showToast('Wanted post is up');
    // Going back must not return to the results that offered to post these pigs.
    router.dismissTo('/listings?listingType=wanted');
    router.push(`/wanted-posts/${id}`);
    onCreated?.();
  };

  const form = useListingForm({
    listingType: 'wanted',
    listing: wantedPost,
    defaultValues: getWantedPostFormValues(wantedPost ?? prefill),
    rules: WANTED_POST_RULES,
    validate: validateWantedPost,
    onCreated: handleCreated,
  });
  const [startDate, durationInput] = useWatch({
    control: form.control,
    name: ['startDate', 'durationWeeks'],
  });
  useWeightSuggestions(form, { enabled: !wantedPost });

  return (
    <FormScreen
      form={form}
      title={wantedPost ? 'Edit Wanted post' : 'Post Wanted'}
      submitLabel={wantedPost ? 'Save changes' : 'Post'}
    >
      {notice && <Banner tone="blue" icon="information-outline" message={notice} />}
      <FieldRow>
        <IntegerField form={form} name="headCount" label="Head count" unit="head" />
        <ZipField form={form} name="zip" label="Near ZIP" hint="Private" />
      </FieldRow>
      <FieldRow>
        <IntegerField form={form} name="entryWeightLb" label="Entry weight" unit="lb" />
        <IntegerField form={form} name="targetWeightLb" label="Target weight" unit="lb" />
      </FieldRow>
      <FieldRow>
        <DateField form={form} name="startDate" label="Pigs in" minimumDate={getToday()} />
        <IntegerField
          form={form}
          name="durationWeeks"
          label="Duration"
          unit="weeks"
          hint={getEndDateHint(startDate, durationInput)}
        />
      </FieldRow>
      <RadiusField form={form} />
      <ChipField
        form={form}
        name="barnTypes"
        label="Barn type"
        hint="Choose none to accept any type."
        options={getOptions('BarnType')}
        multiple
      />
      <ChipField
        form={form}
        name="biosecurity"
        label="Biosecurity required"
        options={getOptions('BiosecurityTag')}
        multiple
        optional
      />
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Health status, source, delivery plans"
        hint="Barn owners see this. Leave out your name, address and phone."
        multiline
        optional
      />
      <Banner
        icon="shield-lock-outline"
        message="Barn owners see your pseudonym and a spot up to 5 miles from the ZIP code's center."
      />
    </FormScreen>
  );
}
