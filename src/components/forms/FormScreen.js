import { useState } from 'react';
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

// The space between the caret and the action bar, for the rest of the field and its error.
const CARET_CLEARANCE = 48;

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
  const [footerHeight, setFooterHeight] = useState(0);
  const footerInset = Math.max(insets.bottom - SPACING.md, 0);
  useDiscardConfirmation(form);

  const footer = (
    <KeyboardStickyView
      offset={{ opened: footerInset }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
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
        bottomOffset={footerHeight - footerInset + CARET_CLEARANCE}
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
