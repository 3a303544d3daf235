import { StyleSheet, View } from 'react-native';
import { useUserId } from '../../store/sessionStore';
import { SPACING } from '../../theme';
import NextOpenDatePrompt from '../facilities/NextOpenDatePrompt';
import BarnStatusPrompt from './BarnStatusPrompt';
import ShareIdentityPrompt from './ShareIdentityPrompt';

/** What the thread asks of the user, under its last message. */
export default function ThreadPrompts({ conversation }) {
  const userId = useUserId();
  const { listingType, dealStatus, ownFacility, identityShared, readOnlyReason } = conversation;
  const hasEditableBarn = Boolean(ownFacility) && !ownFacility.isRemoved;

  return (
    <View style={styles.prompts}>
      {hasEditableBarn && listingType === 'wanted' && (
        <BarnStatusPrompt dealStatus={dealStatus} facility={ownFacility} />
      )}
      {hasEditableBarn && dealStatus === 'closed' && <NextOpenDatePrompt facility={ownFacility} />}
      {!identityShared[userId] && !readOnlyReason && (
        <ShareIdentityPrompt conversation={conversation} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompts: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
