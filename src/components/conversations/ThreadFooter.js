import { useProfile } from '../../hooks/useProfile';
import { READ_ONLY_MESSAGES } from '../../utils/conversationText';
import ActionBar from '../ActionBar';
import Banner from '../Banner';
import Composer from './Composer';

const UNVERIFIED_MESSAGE = 'You can write again once a moderator approves your account.';

/** The chat input, or the reason why the user cannot write. */
export default function ThreadFooter({ conversation: { id, readOnlyReason }, onSend }) {
  const { isVerified } = useProfile();
  if (isVerified && !readOnlyReason) return <Composer conversationId={id} onSend={onSend} />;

  return (
    <ActionBar>
      <Banner
        icon="lock-outline"
        title="This chat is read-only"
        message={READ_ONLY_MESSAGES[readOnlyReason] ?? UNVERIFIED_MESSAGE}
      />
    </ActionBar>
  );
}
