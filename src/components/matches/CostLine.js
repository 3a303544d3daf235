import { COLORS } from '../../theme';
import { formatWholeDollars } from '../../utils/formatters';
import Text from '../Text';

/** Renders nothing without an estimate, which needs both a rate and the searched dates. */
export default function CostLine({ estimatedCostCents }) {
  if (!estimatedCostCents) return null;

  return (
    <Text variant="label" color={COLORS.heading}>
      About {formatWholeDollars(estimatedCostCents)} for your dates
    </Text>
  );
}
