import { useSearchForm } from '../../hooks/useSearchForm';
import FormSheet from '../forms/FormSheet';
import FacilitySearchFields from './FacilitySearchFields';
import WantedSearchFields from './WantedSearchFields';

const CONTENT_BY_LISTING_TYPE = {
  facility: { title: 'Find space', Fields: FacilitySearchFields },
  wanted: { title: 'Find pigs', Fields: WantedSearchFields },
};

function SearchFormSheet({ listingType, criteria, requiresHeadCount, onSearch, ...sheetProps }) {
  const { form, resetFilters } = useSearchForm({ criteria, requiresHeadCount, onSearch });
  const { title, Fields } = CONTENT_BY_LISTING_TYPE[listingType];

  return (
    <FormSheet
      form={form}
      title={title}
      isGated={false}
      submitLabel="Search"
      secondaryAction={{ label: 'Reset', onPress: resetFilters }}
      {...sheetProps}
    >
      <Fields form={form} />
    </FormSheet>
  );
}

/** The filter sheet. Closing it keeps the typed values, and new `criteria` replace them. */
export default function SearchSheet(props) {
  return <SearchFormSheet key={JSON.stringify([props.listingType, props.criteria])} {...props} />;
}
