import { formatNumber } from '../../utils/formatters';
import ChipGroup from '../ChipGroup';
import StatTileRow from '../StatTileRow';

function getFacilityTiles(summary, fitCounts) {
  return [
    { value: formatNumber(summary.openSpaceCount), label: 'spaces open', tone: 'green' },
    { value: formatNumber(summary.contractedSpaceCount), label: 'under contract' },
    fitCounts && {
      value: formatNumber(fitCounts.wantedPostCount),
      label: fitCounts.wantedPostCount === 1 ? 'Wanted fit' : 'Wanted fits',
    },
  ];
}

function getWantedPostTiles({ wantedHeadCount, wantedPostCount }) {
  return [
    { value: formatNumber(wantedHeadCount), label: 'head in open posts', tone: 'green' },
    {
      value: formatNumber(wantedPostCount),
      label: wantedPostCount === 1 ? 'Wanted post' : 'Wanted posts',
    },
  ];
}

/** The totals and the filter chips. `filter` is `all` or a listing type. */
export default function ListingsOverview({ summary, fitCounts, filter, onFilterChange }) {
  const { facilityCount, wantedPostCount } = summary;
  const showsFacilityTiles = filter === 'facility' || (filter === 'all' && facilityCount > 0);

  return (
    <>
      <StatTileRow
        tiles={
          showsFacilityTiles ? getFacilityTiles(summary, fitCounts) : getWantedPostTiles(summary)
        }
      />
      <ChipGroup
        label="Kind of listing"
        value={filter}
        onChange={onFilterChange}
        options={[
          { value: 'all', label: `All (${formatNumber(facilityCount + wantedPostCount)})` },
          { value: 'facility', label: `Barns (${formatNumber(facilityCount)})` },
          { value: 'wanted', label: `Wanted (${formatNumber(wantedPostCount)})` },
        ]}
      />
    </>
  );
}
