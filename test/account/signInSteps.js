import { screen } from '@testing-library/react-native';

export async function submitEmail(user, email) {
  await user.paste(await screen.findByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
}

export async function submitCode(user, code) {
  await user.paste(await screen.findByLabelText('Code'), code);
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}
