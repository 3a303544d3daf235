import union from 'lodash/union';
import { useState } from 'react';
import { showErrorToast } from '../../store/toastStore';
import { formatNumber } from '../../utils/formatters';
import { createMatchRows } from '../../utils/matchRows';
import Button from '../Button';
import PagedList from '../PagedList';
import SectionTitle from '../SectionTitle';
import CombinedMatchCard from './CombinedMatchCard';
import NoMatches from './NoMatches';
import SingleMatchCard from './SingleMatchCard';

const getRowType = (row) => row.type;

/** `query` is a `useMatches` result, and `search` its criteria with any `wantedPostId`. */
export default function MatchList({ query, search, footer, onChange, onEditSearch }) {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = query;
  const [expandedTypes, setExpandedTypes] = useState([]);

  const handleShowMore = async ({ sectionType, isCollapsed }) => {
    setExpandedTypes(union(expandedTypes, [sectionType]));
    if (isCollapsed) return;
    const result = await fetchNextPage();
    if (result.isFetchNextPageError) showErrorToast(result.error);
  };

  const renderersByType = {
    title: ({ title }) => <SectionTitle>{title}</SectionTitle>,
    exact: ({ facility }) => <SingleMatchCard facility={facility} search={search} />,
    combined: ({ match }) => <CombinedMatchCard match={match} search={search} />,
    near: ({ match }) => (
      <SingleMatchCard facility={match.facility} nearMatch={match} search={search} />
    ),
    more: (row) => (
      <Button
        compact
        variant="neutral"
        label={`Show more (${formatNumber(row.remainingCount)} left)`}
        loading={isFetchingNextPage && !row.isCollapsed}
        onPress={() => handleShowMore(row)}
      />
    ),
    empty: ({ suggestions }) => (
      <NoMatches suggestions={suggestions} onChange={onChange} onEditSearch={onEditSearch} />
    ),
  };

  return (
    <PagedList
      // The paged section is not the last one, so its button loads pages and scrolling does not.
      query={{ data, error, refetch }}
      items={data && createMatchRows(data, { expandedTypes, hasNextPage })}
      getItemType={getRowType}
      renderItem={({ item }) => renderersByType[item.type](item)}
      footer={data && footer}
    />
  );
}
