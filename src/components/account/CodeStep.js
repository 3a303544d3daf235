import { StyleSheet, View } from 'react-native';
import { useCountdown } from '../../hooks/useCountdown';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRequestSignInCode, useSignIn } from '../../hooks/useSignIn';
import { showErrorToast, showToast } from '../../store/toastStore';
import { SPACING, TYPOGRAPHY } from '../../theme';
import { createRule } from '../../utils/fieldRules';
import { parseSignInCode } from '../../utils/parsers';
import Button from '../Button';
import SubmitActions from '../forms/SubmitActions';
import TextField from '../forms/TextField';
import Text from '../Text';
import SignInCard from './SignInCard';

const RESEND_DELAY_SECONDS = 30;
const RULES = { code: createRule(parseSignInCode, { required: 'Enter the code from the email' }) };

export default function CodeStep({ email, onChangeEmail }) {
  const { mutateAsync: signIn } = useSignIn();
  const codeRequest = useRequestSignInCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const form = useDraftForm({
    defaultValues: { code: '' },
    rules: RULES,
    errorFields: { invalid_code: 'code' },
    onSubmit: ({ code }) => signIn({ email, code }),
  });
  useHardwareBack(onChangeEmail);

  const handleResend = () =>
    codeRequest.mutate(email, {
      onSuccess: () => {
        form.reset();
        restartCountdown();
        showToast('We sent a new code');
      },
      onError: showErrorToast,
    });

  return (
    <SignInCard
      icon="email-fast-outline"
      title="Check your email"
      subtitle={`We sent a 6-digit code to ${email}. It works for 10 minutes.`}
    >
      <TextField
        form={form}
        name="code"
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        inputStyle={styles.code}
      />
      <SubmitActions form={form} label="Sign in" />
      <View>
        {remainingSeconds > 0 ? (
          <Text variant="caption" align="center" style={styles.countdown}>
            You can ask for a new code in {remainingSeconds} s
          </Text>
        ) : (
          <Button
            compact
            variant="text"
            label="Send a new code"
            loading={codeRequest.isPending}
            onPress={handleResend}
          />
        )}
        <Button compact variant="text" label="Use a different email" onPress={onChangeEmail} />
      </View>
    </SignInCard>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md + 2 },
  code: {
    fontSize: TYPOGRAPHY.title.fontSize,
    fontWeight: '700',
    letterSpacing: 6,
    textAlign: 'center',
  },
});
