import { useOutreachForm } from '../../hooks/useOutreach';
import { formatCount } from '../../utils/formatters';
import { hasSeveralOwners } from '../../utils/outreach';
import Banner from '../Banner';
import FormScreen from '../forms/FormScreen';
import OutreachRecipient from './OutreachRecipient';

/** `ownCount` and `unlistedCount` are the barns of the combination that get no message. */
export default function OutreachForm({
  header,
  recipients,
  wantedPostId,
  ownCount,
  unlistedCount,
}) {
  const { form, outcomes, hasConsent, remainingCount, openChats } = useOutreachForm(
    recipients,
    wantedPostId,
  );
  const messageCountText = formatCount(remainingCount, 'message');
  const isPartlySent = remainingCount < recipients.length;

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={hasConsent ? `Retry ${messageCountText}` : `Send ${messageCountText}`}
      secondaryAction={isPartlySent && { label: 'Go to chats', onPress: openChats }}
    >
      <Banner
        icon="shield-lock-outline"
        message={
          hasSeveralOwners(recipients)
            ? 'Each barn gets a private chat. No owner learns about the other owners.'
            : 'You are writing to one owner, in a private chat for each barn.'
        }
      />
      {ownCount > 0 && (
        <Banner
          tone="green"
          icon="barn"
          message={`Left out: ${formatCount(ownCount, 'barn')} of your own.`}
        />
      )}
      {unlistedCount > 0 && (
        <Banner
          tone="amber"
          icon="eye-off-outline"
          message={`Left out: ${formatCount(unlistedCount, 'barn')} no longer listed.`}
        />
      )}
      {recipients.map((recipient) => (
        <OutreachRecipient
          key={recipient.facility.id}
          form={form}
          recipient={recipient}
          outcome={outcomes[recipient.facility.id]}
        />
      ))}
    </FormScreen>
  );
}
