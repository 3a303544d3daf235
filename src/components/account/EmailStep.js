import { useDraftForm } from '../../hooks/useDraftForm';
import { useRequestSignInCode } from '../../hooks/useSignIn';
import { createRule } from '../../utils/fieldRules';
import { parseEmail } from '../../utils/parsers';
import Banner from '../Banner';
import SubmitActions from '../forms/SubmitActions';
import TextField from '../forms/TextField';
import Text from '../Text';
import SignInCard from './SignInCard';

const RULES = { email: createRule(parseEmail, { required: 'Enter your email address' }) };

export default function EmailStep({ initialEmail, onCodeSent }) {
  const { mutateAsync: requestCode } = useRequestSignInCode();
  const form = useDraftForm({
    defaultValues: { email: initialEmail },
    rules: RULES,
    onSubmit: async ({ email }) => {
      await requestCode(email);
      return email;
    },
    onSuccess: onCodeSent,
  });

  return (
    <SignInCard
      icon="barn"
      title="Headroom"
      subtitle={'Barn space for your pigs.\nPigs for your barn.'}
    >
      <Banner
        icon="shield-lock-outline"
        message="Members only. Your name stays private until you choose to share it."
      />
      <TextField
        form={form}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitActions form={form} label="Email me a code" />
      <Text variant="caption" align="center">
        New here? The same code creates your account.
      </Text>
    </SignInCard>
  );
}
