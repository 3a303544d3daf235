import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActionGate } from '../../hooks/useActionGate';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { COLORS, SPACING } from '../../theme';
import ActionBar from '../ActionBar';
import BackHeader from '../BackHeader';
import Screen from '../Screen';
import { FieldContext } from './FieldContext';
import SubmitActions from './SubmitActions';
import { useFieldScroll } from './useFieldScroll';

// Keeps the focused field and its error above the action bar, which rides on the keyboard.
const FOCUSED_FIELD_OFFSET = 124;

/**
 * A whole editor route for a `useDraftForm` result. It is disabled offline and, unless
 * `requiresVerification` is false, for an unverified member. `submitDisabledReason` disables only
 * the button.
 */
export default function FormScreen({
  form,
  title,
  subtitle,
  headerActions,
  header = <BackHeader title={title} subtitle={subtitle} actions={headerActions} />,
  submitLabel,
  submitVariant,
  submitDisabledReason,
  secondaryAction,
  requiresVerification = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { blockedReason } = useActionGate({ requiresVerification });
  const { scrollRef, contentRef } = useFieldScroll(form);
  useDiscardConfirmation(form);

  const footer = (
    <KeyboardStickyView offset={{ opened: Math.max(insets.bottom - SPACING.md, 0) }}>
      <ActionBar>
        <SubmitActions
          form={form}
          label={submitLabel}
          variant={submitVariant}
          disabledReason={blockedReason ?? submitDisabledReason}
          secondaryAction={secondaryAction}
        />
      </ActionBar>
    </KeyboardStickyView>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      offlineMessage="You're offline. What you typed is kept."
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
      >
        <View ref={contentRef} collapsable={false} style={styles.fields}>
          <FieldContext value={{ isDisabled: Boolean(blockedReason) }}>{children}</FieldContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, backgroundColor: COLORS.card },
  fields: { gap: SPACING.lg, padding: SPACING.lg },
});
