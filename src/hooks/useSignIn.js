import { useMutation } from '@tanstack/react-query';
import { requestSignInCode, signIn } from '../api/auth';

export function useRequestSignInCode() {
  return useMutation({ mutationFn: (email) => requestSignInCode(email) });
}

export function useSignIn() {
  return useMutation({ mutationFn: (credentials) => signIn(credentials) });
}
