import { getMessageFieldName } from '../../hooks/useOutreach';
import { formatBarnSize } from '../../utils/conversationText';
import { formatShortArea } from '../../utils/facilityFormatters';
import { formatNumber, joinDetails } from '../../utils/formatters';
import TextField from '../forms/TextField';
import ListRow from '../ListRow';

const SENT_BADGE = { label: 'Conversation started', tone: 'green', icon: 'check' };

/** One barn of an outreach, with its first message until that has gone out. */
export default function OutreachRecipient({ form, recipient: { facility, headCount }, outcome }) {
  const { owner, capacityHead, barnType, areaName } = facility;
  const isSent = Boolean(outcome?.conversationId);

  return (
    <ListRow
      tone={outcome?.error ? 'red' : 'green'}
      avatarName={owner.pseudonym}
      title={owner.pseudonym}
      subtitle={joinDetails(formatBarnSize(capacityHead, barnType), formatShortArea(areaName))}
      figure={formatNumber(headCount)}
      figureCaption="head"
      badges={[isSent && SENT_BADGE]}
    >
      {!isSent && (
        <TextField
          multiline
          form={form}
          name={getMessageFieldName(facility.id)}
          label={`Message to ${owner.pseudonym}`}
        />
      )}
    </ListRow>
  );
}
