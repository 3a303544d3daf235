import { useRouter } from 'expo-router';
import { useDeleteSavedSearch } from '../../hooks/useSavedSearches';
import { getToday } from '../../utils/dates';
import { joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import { pickCriteria, toSearchParams } from '../../utils/searchCriteria';
import {
  formatSearchArea,
  formatSearchDates,
  formatSearchTitle,
} from '../../utils/searchFormatters';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ListRow from '../ListRow';

export default function SavedSearchRow({ search }) {
  const { startDate, endDate, barnTypes, biosecurity } = search;
  const router = useRouter();
  const { deleteSearch, isPending } = useDeleteSavedSearch();
  const title = formatSearchTitle(search);
  const lastDate = endDate ?? startDate;
  const hasExpired = lastDate !== null && lastDate < getToday();

  const handleRun = () =>
    router.push({ pathname: '/matches', params: toSearchParams(pickCriteria(search)) });

  return (
    <ListRow
      tone={hasExpired ? 'slate' : 'green'}
      title={title}
      subtitle={joinDetails(formatSearchArea(search, search.center), formatSearchDates(search))}
      badges={[
        hasExpired && { label: 'Dates have passed', tone: 'amber' },
        ...barnTypes.map((barnType) => ({ label: LABELS.BarnType[barnType] })),
        ...biosecurity.map((tag) => ({ label: LABELS.BiosecurityTag[tag] })),
      ]}
    >
      <ButtonRow>
        <Button
          compact
          variant="neutral"
          icon="trash-can-outline"
          label="Delete"
          aria-label={`Delete the search for ${title}`}
          loading={isPending}
          onPress={() => deleteSearch(search)}
        />
        <Button
          compact
          variant="tinted"
          icon="magnify"
          label="See matches"
          aria-label={`See matches for ${title}`}
          onPress={handleRun}
        />
      </ButtonRow>
    </ListRow>
  );
}
