import { formatDaysAgo } from '../../utils/formatters';
import Card from '../Card';
import Text from '../Text';

/** The author's notes, if any, and when the listing was last confirmed. */
export default function ListingNotes({ listing, title }) {
  return (
    <>
      {listing.notes ? (
        <Card title={title}>
          <Text>{listing.notes}</Text>
        </Card>
      ) : null}
      <Text variant="caption" align="center">
        Last confirmed {formatDaysAgo(listing.confirmedAt)}
      </Text>
    </>
  );
}
