import { useOpenFacility } from '../../hooks/useFacility';
import { formatNumber } from '../../utils/formatters';
import { formatOwnFacilitySummary } from '../../utils/listings';
import ListRow from '../ListRow';

/** An own barn under its private name, which opens its detail screen. Other props go to ListRow. */
export default function OwnFacilitySummaryRow({ facility, ...rowProps }) {
  const openFacility = useOpenFacility();

  return (
    <ListRow
      title={facility.label}
      subtitle={formatOwnFacilitySummary(facility)}
      figure={formatNumber(facility.capacityHead)}
      figureCaption="head"
      onPress={() => openFacility(facility)}
      {...rowProps}
    />
  );
}
