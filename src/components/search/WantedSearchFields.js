import { getOptions } from '../../utils/labels';
import ChipField from '../forms/ChipField';
import ZipField from '../forms/ZipField';
import RadiusField from './RadiusField';

export default function WantedSearchFields({ form }) {
  return (
    <>
      <ZipField form={form} name="zip" label="Near ZIP" />
      <RadiusField form={form} />
      <ChipField
        multiple
        form={form}
        name="barnTypes"
        label="Barn type"
        hint="Posts that take any barn type always show."
        options={getOptions('BarnType')}
      />
    </>
  );
}
