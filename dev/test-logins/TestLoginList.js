import { QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { requestSignInCode, signIn } from '../../src/api/auth';
import Card from '../../src/components/Card';
import MenuRow from '../../src/components/MenuRow';
import Text from '../../src/components/Text';
import { useServices } from '../../src/services/ServicesContext';
import { COLORS, SHADOWS } from '../../src/theme';
import { listTestLogins, readSignInCode } from './devServer';

// The app's own client is provided further down the tree, and its cache is persisted.
const queryClient = new QueryClient({
  // The dev server is local, so it is reachable without an internet connection.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

// These are the steps that a member takes, so the server needs no bypass.
async function signInWithMailedCode(apiUrl, email) {
  await requestSignInCode(email);
  await signIn({ email, code: await readSignInCode(apiUrl, email) });
}

export default function TestLoginList() {
  const { apiUrl } = useServices();
  const loginsQuery = useQuery(
    { queryKey: ['testLogins', apiUrl], queryFn: () => listTestLogins(apiUrl) },
    queryClient,
  );
  const signInMutation = useMutation(
    { mutationFn: (email) => signInWithMailedCode(apiUrl, email) },
    queryClient,
  );
  const error = loginsQuery.error ?? signInMutation.error;

  return (
    <Card style={styles.card}>
      {loginsQuery.isPending && <Text variant="caption">Loading…</Text>}
      {loginsQuery.data?.map(({ email, label, description }) => (
        <MenuRow
          key={email}
          label={label}
          description={description}
          hasChevron
          disabled={signInMutation.isPending}
          onPress={() => signInMutation.mutate(email)}
        />
      ))}
      {error && (
        <Text variant="caption" color={COLORS.dangerText} role="alert">
          The dev server at {apiUrl} failed: {error.message}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch', gap: 0, ...SHADOWS.floating },
});
