import { LABELS } from '../../utils/labels';
import Card from '../Card';
import DetailRow from '../DetailRow';
import BiosecurityRow from '../listing-detail/BiosecurityRow';

const NOT_STATED = 'Not stated';

export default function FeaturesCard({ facility }) {
  const { ventilation, feeding, biosecurity } = facility;

  return (
    <Card>
      <DetailRow
        icon="fan"
        label="Ventilation"
        value={LABELS.Ventilation[ventilation] ?? NOT_STATED}
      />
      <DetailRow icon="grain" label="Feeding" value={LABELS.Feeding[feeding] ?? NOT_STATED} />
      <BiosecurityRow tags={biosecurity} value={biosecurity.length === 0 ? NOT_STATED : null} />
    </Card>
  );
}
