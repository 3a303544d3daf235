import { LABELS } from '../../utils/labels';
import BadgeRow from '../BadgeRow';
import DetailRow from '../DetailRow';

/** `value` stands beside the label, and a badge for each of `tags` under it. */
export default function BiosecurityRow({ tags, value }) {
  return (
    <>
      <DetailRow icon="shield-check-outline" label="Biosecurity" value={value} />
      <BadgeRow
        badges={tags.map((tag) => ({ label: LABELS.BiosecurityTag[tag], tone: 'green' }))}
      />
    </>
  );
}
