import contract from '../../api/contract.json';
import SliderField from '../forms/SliderField';

export default function RadiusField({ form }) {
  return (
    <SliderField
      form={form}
      name="radiusMiles"
      label="Radius"
      minimum={contract.RadiusMiles.minimum}
      maximum={contract.RadiusMiles.maximum}
      step={5}
      formatValue={(miles) => `${miles} miles`}
    />
  );
}
