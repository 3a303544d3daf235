import { useEditableListing } from '../../hooks/useEditableListing';
import { getErrorMessage } from '../../utils/errorMessages';
import { LISTING_TYPES } from '../../utils/listings';
import BackHeader from '../BackHeader';
import EmptyState from '../EmptyState';
import QueryState from '../QueryState';
import Screen from '../Screen';

/** Renders `children(listing)` once the listing has loaded and the member may edit it. */
export default function EditableListing({ listingType, id, title, children }) {
  const query = useEditableListing(listingType, id);
  const { noun } = LISTING_TYPES[listingType];
  if (query.data?.isOwn && !query.data.isRemoved) return children(query.data);

  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryState query={query}>
        {({ isRemoved }) => (
          <EmptyState
            icon="lock-outline"
            tone="slate"
            title={`You can't change this ${noun}`}
            message={
              isRemoved
                ? getErrorMessage({ code: 'listing_removed' })
                : 'It belongs to another member.'
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
