import { LABELS, STATUS_TONES } from '../../utils/labels';

export const OWN_BADGE = { label: 'Yours', tone: 'blue', icon: 'barn' };

export function getStatusBadge({ status, hidden, isRemoved }) {
  if (isRemoved) return { label: 'Removed', tone: STATUS_TONES.removed };
  if (hidden) return { label: 'Hidden', tone: STATUS_TONES.hidden };
  return { label: LABELS.FacilityStatus[status], tone: STATUS_TONES[status] };
}
