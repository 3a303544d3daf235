import { ScrollView, StyleSheet } from 'react-native';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { useProfile } from '../../hooks/useProfile';
import { SIZES } from '../../theme';
import { READ_ONLY_MESSAGES } from '../../utils/conversationText';
import ActionBar from '../ActionBar';
import Banner from '../Banner';
import Text from '../Text';
import Composer from './Composer';

const UNVERIFIED_MESSAGE = 'You can write again once a moderator approves your account.';

/** The chat input, or the reason why the user cannot write and the draft that they had typed. */
export default function ThreadFooter({ conversation: { id, readOnlyReason }, onSend }) {
  const { isVerified } = useProfile();
  const draft = useMessageDraft(id);
  if (isVerified && !readOnlyReason) return <Composer draft={draft} onSend={onSend} />;

  return (
    <ActionBar>
      <Banner
        icon="lock-outline"
        title="This chat is read-only"
        message={READ_ONLY_MESSAGES[readOnlyReason] ?? UNVERIFIED_MESSAGE}
      />
      {draft.text.trim() !== '' && (
        <ScrollView style={styles.draft}>
          <Text selectable variant="caption">
            Your unsent draft: {draft.text}
          </Text>
        </ScrollView>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  draft: { maxHeight: SIZES.control * 2 },
});
