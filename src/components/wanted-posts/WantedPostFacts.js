import { COLORS } from '../../theme';
import { formatCount, formatDaysAgo, formatFullDate, formatNumber } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import BadgeRow from '../BadgeRow';
import Card from '../Card';
import DetailRow from '../DetailRow';
import StatTileRow from '../StatTileRow';
import Text from '../Text';

/** Every public field of a Wanted post, as siblings for a container that spaces them. */
export default function WantedPostFacts({ wantedPost }) {
  const { durationWeeks, barnTypes, biosecurity, notes } = wantedPost;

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
        <DetailRow
          icon="shield-check-outline"
          label="Biosecurity"
          value={biosecurity.length === 0 ? 'None required' : 'Required'}
        />
        <BadgeRow
          badges={biosecurity.map((tag) => ({ label: LABELS.BiosecurityTag[tag], tone: 'green' }))}
        />
      </Card>
      {notes ? (
        <Card title="Notes">
          <Text color={COLORS.textSecondary}>{notes}</Text>
        </Card>
      ) : null}
      <Text variant="caption" align="center">
        Last confirmed {formatDaysAgo(wantedPost.confirmedAt)}
      </Text>
    </>
  );
}
