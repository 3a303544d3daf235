import { formatCount, formatFullDate, formatNumber } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import Card from '../Card';
import DetailRow from '../DetailRow';
import BiosecurityRow from '../listing-detail/BiosecurityRow';
import ListingNotes from '../listing-detail/ListingNotes';
import StatTileRow from '../StatTileRow';

/** Every public field of a Wanted post, as siblings for a container that spaces them. */
export default function WantedPostFacts({ wantedPost }) {
  const { durationWeeks, barnTypes, biosecurity } = wantedPost;

  return (
    <>
      <StatTileRow
        tiles={[
          { value: formatNumber(wantedPost.headCount), label: 'head', tone: 'green' },
          {
            value: `${wantedPost.entryWeightLb}–${wantedPost.targetWeightLb}`,
            label: 'lb, in to out',
          },
          { value: formatNumber(durationWeeks), label: durationWeeks === 1 ? 'week' : 'weeks' },
        ]}
      />
      <Card>
        <DetailRow
          icon="calendar-start"
          label="Pigs in"
          value={formatFullDate(wantedPost.startDate)}
        />
        <DetailRow
          icon="calendar-end"
          label="Pigs out"
          value={formatFullDate(wantedPost.endDate)}
        />
        <DetailRow
          icon="map-marker-radius-outline"
          label="Within"
          value={formatCount(wantedPost.radiusMiles, 'mile')}
        />
        <DetailRow
          icon="barn"
          label="Barn type"
          value={barnTypes.map((barnType) => LABELS.BarnType[barnType]).join(' or ') || 'Any'}
        />
        <BiosecurityRow
          tags={biosecurity}
          value={biosecurity.length === 0 ? 'None required' : 'Required'}
        />
      </Card>
      <ListingNotes listing={wantedPost} title="Notes from the producer" />
    </>
  );
}
