import { useLocalSearchParams } from 'expo-router';
import ActionBar from '../../../../src/components/ActionBar';
import BackHeader from '../../../../src/components/BackHeader';
import ClassifiedDetails from '../../../../src/components/classifieds/ClassifiedDetails';
import DeleteClassifiedButton from '../../../../src/components/classifieds/DeleteClassifiedButton';
import SellerActions from '../../../../src/components/classifieds/SellerActions';
import StartConversationButton from '../../../../src/components/conversations/StartConversationButton';
import FlagButton from '../../../../src/components/moderation/FlagButton';
import QueryState from '../../../../src/components/QueryState';
import Screen from '../../../../src/components/Screen';
import ScrollBody from '../../../../src/components/ScrollBody';
import Text from '../../../../src/components/Text';
import { useClassified } from '../../../../src/hooks/useClassifieds';
import { COLORS } from '../../../../src/theme';
import { LABELS } from '../../../../src/utils/labels';

function MainAction({ classified }) {
  if (classified.isOwn) return <SellerActions classified={classified} />;
  if (classified.status === 'sold') {
    return (
      <Text color={COLORS.textSecondary} align="center">
        This has sold, so it takes no new chats.
      </Text>
    );
  }
  return <StartConversationButton listingType="classified" listing={classified} />;
}

function LoadedClassified({ classified, onRefresh }) {
  const { id } = classified;
  const headerAction = classified.isOwn ? (
    <DeleteClassifiedButton id={id} />
  ) : (
    <FlagButton targetType="classified" targetId={id} />
  );
  const footer = classified.status !== 'removed' && (
    <ActionBar>
      <MainAction classified={classified} />
    </ActionBar>
  );

  return (
    <Screen
      header={
        <BackHeader
          title="Classified"
          subtitle={LABELS.ClassifiedCategory[classified.category]}
          actions={headerAction}
        />
      }
      footer={footer}
    >
      <ScrollBody onRefresh={onRefresh}>
        <ClassifiedDetails classified={classified} />
      </ScrollBody>
    </Screen>
  );
}

export default function ClassifiedDetailScreen() {
  const { id, zip } = useLocalSearchParams();
  const query = useClassified(id, zip);

  return (
    <QueryState
      query={query}
      renderFrame={(content) => (
        <Screen header={<BackHeader title="Classified" />}>{content}</Screen>
      )}
    >
      {(classified) => <LoadedClassified classified={classified} onRefresh={query.refetch} />}
    </QueryState>
  );
}
