import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActionGate } from '../../hooks/useActionGate';
import { SPACING } from '../../theme';
import Sheet from '../Sheet';
import { FieldContext } from './FieldContext';
import SubmitActions from './SubmitActions';
import { useFieldScroll } from './useFieldScroll';

/**
 * A `useDraftForm` result in a sheet. The form lives in the caller, so closing the sheet keeps the
 * typed values. `isGated={false}` suits a form that saves nothing, such as a filter.
 */
export default function FormSheet({
  form,
  submitLabel,
  submitVariant,
  secondaryAction,
  isGated = true,
  children,
  ...sheetProps
}) {
  const { blockedReason } = useActionGate();
  const { scrollRef, contentRef, scrollToFields } = useFieldScroll(form);
  const focusedFieldNameRef = useRef(null);
  const disabledReason = isGated ? blockedReason : null;

  const handleFieldFocus = (name) => {
    focusedFieldNameRef.current = name;
  };

  // The body shrinks when the keyboard opens, which can push the focused field out of view.
  const handleBodyLayout = () => scrollToFields([focusedFieldNameRef.current]);

  return (
    <Sheet
      scrollViewProps={{ ref: scrollRef, onLayout: handleBodyLayout }}
      footer={
        <SubmitActions
          form={form}
          label={submitLabel}
          variant={submitVariant}
          disabledReason={disabledReason}
          secondaryAction={secondaryAction}
        />
      }
      {...sheetProps}
    >
      <View ref={contentRef} collapsable={false} style={styles.fields}>
        <FieldContext
          value={{ isDisabled: Boolean(disabledReason), onFieldFocus: handleFieldFocus }}
        >
          {children}
        </FieldContext>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
