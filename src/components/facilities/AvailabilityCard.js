import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../theme';
import { coversSearchDates, createAvailabilityTimeline } from '../../utils/availabilityTimeline';
import { getToday } from '../../utils/dates';
import { formatDate, formatDateRange } from '../../utils/formatters';
import { formatSearchDates } from '../../utils/searchFormatters';
import Card from '../Card';
import Text from '../Text';

const TRACK_HEIGHT = 14;
const OUTLINE_OVERHANG = 4;

function getSpanStyle({ start, end }) {
  return { left: `${start * 100}%`, width: `${(end - start) * 100}%` };
}

function formatWindow({ availableFrom, availableUntil }, today) {
  const hasOpened = availableFrom <= today;
  if (!availableUntil) {
    return `Open ${hasOpened ? 'now' : `from ${formatDate(availableFrom)}`}, no end date`;
  }
  if (availableUntil < today) return `Was open until ${formatDate(availableUntil)}`;
  if (hasOpened) return `Open now through ${formatDate(availableUntil)}`;
  return `Open ${formatDateRange(availableFrom, availableUntil)}`;
}

// The two spacers center the label over the span, and keep it inside the card at either end.
// Their factors are percentages, because factors that total less than 1 leave space unfilled.
function SpanLabel({ span }) {
  const middlePercent = (100 * (span.start + span.end)) / 2;
  return (
    <View style={styles.spanLabel}>
      <View style={{ flex: Math.max(middlePercent - 10, 0) }} />
      <Text variant="label">Your dates</Text>
      <View style={{ flex: Math.max(90 - middlePercent, 0) }} />
    </View>
  );
}

/** `search` holds the searched `startDate` and `endDate`, if any. */
export default function AvailabilityCard({ facility, search }) {
  const today = getToday();
  const { monthLabels, openSpan, searchSpan } = createAvailabilityTimeline(facility, search, today);
  const isCovered = coversSearchDates(facility, search);

  return (
    <Card title="Availability">
      <View aria-hidden style={styles.timeline}>
        {searchSpan && <SpanLabel span={searchSpan} />}
        <View style={styles.track}>
          <View style={[styles.openSpan, getSpanStyle(openSpan)]} />
          {searchSpan && <View style={[styles.searchSpan, getSpanStyle(searchSpan)]} />}
        </View>
        <View style={styles.months}>
          {monthLabels.map((label) => (
            <Text key={label} variant="caption" maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
          ))}
        </View>
      </View>
      <Text>{formatWindow(facility, today)}</Text>
      {searchSpan && (
        <Text variant="label" color={isCovered ? COLORS.primary : COLORS.warningText}>
          {isCovered ? 'Covers' : "Doesn't cover"} your dates: {formatSearchDates(search)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 6 },
  spanLabel: { flexDirection: 'row' },
  track: { height: TRACK_HEIGHT, borderRadius: RADII.pill, backgroundColor: COLORS.border },
  openSpan: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accent,
  },
  searchSpan: {
    position: 'absolute',
    top: -OUTLINE_OVERHANG,
    bottom: -OUTLINE_OVERHANG,
    minWidth: 8,
    borderRadius: RADII.badge + 2,
    borderWidth: 2,
    borderColor: COLORS.text,
  },
  months: { flexDirection: 'row', justifyContent: 'space-between' },
});
