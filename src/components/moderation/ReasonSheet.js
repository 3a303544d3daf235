import { useWatch } from 'react-hook-form';
import contract from '../../api/contract.json';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showToast } from '../../store/toastStore';
import { createTextRule } from '../../utils/fieldRules';
import ChipGroup from '../ChipGroup';
import FormSheet from '../forms/FormSheet';
import TextField from '../forms/TextField';

const RULES = { reason: createTextRule({ ...contract.Reason, required: 'Give a reason' }) };

/** Asks for a reason. Each of `presets` is `{ label, value }`, and a tap fills in its `value`. */
export default function ReasonSheet({
  presets,
  hint,
  successMessage,
  onSubmit,
  onClose,
  ...sheetProps
}) {
  const form = useDraftForm({
    defaultValues: { reason: '' },
    rules: RULES,
    onSubmit: ({ reason }, idempotencyKey) => onSubmit(reason, idempotencyKey),
    onSuccess: () => {
      form.reset();
      onClose();
      showToast(successMessage);
    },
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <FormSheet
      form={form}
      secondaryAction={{ label: 'Cancel', onPress: onClose }}
      onClose={onClose}
      {...sheetProps}
    >
      <ChipGroup
        label="Common causes"
        options={presets}
        value={reason}
        onChange={(preset) => form.setValue('reason', preset, { shouldValidate: true })}
      />
      <TextField multiline form={form} name="reason" label="Reason" hint={hint} />
    </FormSheet>
  );
}
