import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Text from '../Text';
import FormError from './FormError';

/** A form's submit button, under the reason why it is disabled or why the last submit failed. */
export default function SubmitActions({ form, label, variant, disabledReason, secondaryAction }) {
  return (
    <>
      {disabledReason ? (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      ) : (
        <FormError form={form} />
      )}
      <ButtonRow>
        {secondaryAction && <Button variant="neutral" {...secondaryAction} />}
        <Button
          label={label}
          variant={variant}
          onPress={form.submit}
          loading={form.formState.isSubmitting}
          disabled={Boolean(disabledReason)}
        />
      </ButtonRow>
    </>
  );
}
