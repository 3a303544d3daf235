import contract from '../../api/contract.json';
import { useDraftForm } from '../../hooks/useDraftForm';
import { createZipRule } from '../../utils/fieldRules';
import { formatCount } from '../../utils/formatters';
import FormSheet from '../forms/FormSheet';
import SliderField from '../forms/SliderField';
import ZipField from '../forms/ZipField';

const RULES = { zip: createZipRule() };
const { minimum, maximum } = contract.RadiusMiles;

/** Edits the feed's `{ zip, radiusMiles }`. An area without `radiusMiles` is the whole country. */
export default function AreaSheet({ area, onApply, onClose }) {
  const form = useDraftForm({
    defaultValues: { radiusMiles: maximum, ...area },
    rules: RULES,
    onSubmit: onApply,
  });

  return (
    <FormSheet
      visible
      form={form}
      isGated={false}
      title="Search area"
      submitLabel="Apply"
      secondaryAction={{ label: 'Anywhere', onPress: () => onApply({ zip: area.zip }) }}
      onClose={onClose}
    >
      <ZipField form={form} name="zip" label="Center ZIP" />
      <SliderField
        {...{ form, minimum, maximum }}
        name="radiusMiles"
        label="Radius"
        step={5}
        formatValue={(radiusMiles) => formatCount(radiusMiles, 'mile')}
      />
    </FormSheet>
  );
}
