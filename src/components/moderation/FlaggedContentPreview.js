import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../theme';
import { formatMoney, formatNumber, joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import ServerPhoto from '../photos/ServerPhoto';
import Text from '../Text';

function getPreview({ facility, wantedPost, classified, message }) {
  if (facility) {
    return {
      title: `${formatNumber(facility.capacityHead)} head`,
      details: joinDetails(LABELS.BarnType[facility.barnType], facility.areaName),
      body: facility.notes,
    };
  }
  if (wantedPost) {
    return {
      title: `Space for ${formatNumber(wantedPost.headCount)} head`,
      details: wantedPost.areaName,
      body: wantedPost.notes,
    };
  }
  if (classified) {
    const price = classified.priceCents !== null && formatMoney(classified.priceCents);
    return {
      title: classified.title,
      details: joinDetails(price, classified.areaName),
      body: classified.body,
      photoUrls: classified.thumbnailUrls,
    };
  }
  return { body: message?.text };
}

/** Everything that the author posted, so that a moderator can decide without leaving the queue. */
export default function FlaggedContentPreview({ content }) {
  const { title, details, body, photoUrls = [] } = getPreview(content);

  return (
    <View style={styles.preview}>
      {title ? <Text variant="strong">{title}</Text> : null}
      {details ? <Text variant="caption">{details}</Text> : null}
      {body ? <Text>{body}</Text> : null}
      {photoUrls.length > 0 && (
        <View style={styles.photos}>
          {photoUrls.map((url, index) => (
            <ServerPhoto
              key={url}
              url={url}
              label={`Photo ${index + 1}`}
              contentFit="contain"
              style={styles.photo}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: 2,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: COLORS.input,
  },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  photo: { width: '48%', aspectRatio: 4 / 3, borderRadius: RADII.badge },
});
