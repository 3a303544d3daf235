import EmptyState from '../EmptyState';

/** Offers the next step: a wider area, every category, or a first post. */
export default function FeedEmptyState({ filters, onChange, onPost }) {
  const { isMine, area, category, text } = filters;
  const isAreaLimited = !isMine && Boolean(area.radiusMiles);
  const createAction = (label, onPress) => ({ label, variant: 'tinted', onPress });

  if (!isAreaLimited && !category && !text.trim()) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="No listings yet — create one"
        message="Sell used equipment or surplus feed, or offer a service."
        action={createAction('Create a post', onPost)}
      />
    );
  }

  let action;
  if (isAreaLimited) {
    action = createAction('Search anywhere', () => onChange({ area: { zip: area.zip } }));
  } else if (category) {
    action = createAction('Show all categories', () => onChange({ category: null }));
  }

  return (
    <EmptyState
      icon="magnify"
      title="No classifieds match"
      message={text.trim() ? 'Try fewer or different words.' : 'Nothing is posted here yet.'}
      action={action}
    />
  );
}
