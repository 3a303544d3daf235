import { LABELS } from '../../utils/labels';
import BadgeRow from '../BadgeRow';
import Card from '../Card';
import DetailRow from '../DetailRow';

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
      <DetailRow
        icon="shield-check-outline"
        label="Biosecurity"
        value={biosecurity.length === 0 ? NOT_STATED : null}
      />
      <BadgeRow
        badges={biosecurity.map((tag) => ({ label: LABELS.BiosecurityTag[tag], tone: 'green' }))}
      />
    </Card>
  );
}
