import { useWatch } from 'react-hook-form';
import contract from '../../api/contract.json';
import { getToday } from '../../utils/dates';
import { getOptions } from '../../utils/labels';
import { parseInteger } from '../../utils/parsers';
import { formatCapacityRange } from '../../utils/searchFormatters';
import ChipField from '../forms/ChipField';
import DateField from '../forms/DateField';
import FieldRow from '../forms/FieldRow';
import IntegerField from '../forms/IntegerField';
import SliderField from '../forms/SliderField';
import ZipField from '../forms/ZipField';
import RadiusField from './RadiusField';

function ToleranceField({ form }) {
  const [headCountText, tolerancePercent] = useWatch({
    control: form.control,
    name: ['headCount', 'tolerancePercent'],
  });
  const { value: headCount } = parseInteger(headCountText.trim());
  const hasRange = headCount > 0 && headCount <= contract.HeadCount.maximum;

  return (
    <SliderField
      form={form}
      name="tolerancePercent"
      label={hasRange ? `Tolerance ±${tolerancePercent}%` : 'Tolerance'}
      minimum={contract.TolerancePercent.minimum}
      maximum={contract.TolerancePercent.maximum}
      formatValue={(percent) =>
        hasRange ? formatCapacityRange(headCount, percent) : `±${percent}%`
      }
    />
  );
}

export default function FacilitySearchFields({ form }) {
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const dateProps = { form, placeholder: 'Any date', clearable: true };

  return (
    <>
      <FieldRow>
        <IntegerField
          form={form}
          name="headCount"
          label="Head count"
          placeholder="How many?"
          returnKeyType="search"
          onSubmitEditing={() => form.submit()}
        />
        <ZipField form={form} name="zip" label="Near ZIP" />
      </FieldRow>
      <ToleranceField form={form} />
      <RadiusField form={form} />
      <FieldRow>
        <DateField {...dateProps} name="startDate" label="Pigs in" minimumDate={getToday()} />
        <DateField
          {...dateProps}
          name="endDate"
          label="Pigs out"
          minimumDate={startDate ?? getToday()}
        />
      </FieldRow>
      <ChipField
        multiple
        form={form}
        name="barnTypes"
        label="Barn type"
        options={getOptions('BarnType')}
      />
      <ChipField
        multiple
        form={form}
        name="biosecurity"
        label="Biosecurity"
        options={getOptions('BiosecurityTag')}
      />
    </>
  );
}
