import { screen } from '@testing-library/react-native';
import { readStoredSession } from '../../src/store/sessionStore';
import { buildError, buildTokens } from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';
import { submitCode, submitEmail } from './signInSteps';

async function renderCodeStep(options) {
  const { user } = await renderApp('/sign-in', { isSignedIn: false, ...options });
  await submitEmail(user, 'grower@example.com');
  return user;
}

beforeEach(() => {
  mockApi.onPost('/auth/codes').reply(202);
  mockApi.onPost('/auth/sessions').reply(201, buildTokens());
});

it('redirects a signed-out visitor from a member route to sign-in', async () => {
  await renderApp('/profile', { isSignedIn: false });

  expect(screen).toHavePathname('/sign-in');
});

it('requests a code for the normalized address', async () => {
  const { user } = await renderApp('/sign-in', { isSignedIn: false });

  await submitEmail(user, ' Grower@Example.COM ');

  expect(getRequests('post', '/auth/codes')[0].body).toEqual({ email: 'grower@example.com' });
});

it('keeps the address when the mail cannot be sent', async () => {
  mockApi.onPost('/auth/codes').reply(503, buildError('mail_unavailable'));
  const { user } = await renderApp('/sign-in', { isSignedIn: false });

  await submitEmail(user, 'grower@example.com');

  expect(await screen.findByText(/couldn't send the email/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('grower@example.com');
});

it('sends a pasted code without its space', async () => {
  const user = await renderCodeStep();

  await submitCode(user, '123 456');

  expect(getRequests('post', '/auth/sessions')[0].body).toEqual({
    email: 'grower@example.com',
    code: '123456',
  });
});

it('stores the tokens in secure storage', async () => {
  const user = await renderCodeStep();

  await submitCode(user, '123456');

  await expect(readStoredSession()).resolves.toEqual(buildTokens());
});

it('opens the tabs for an account with a profile', async () => {
  const user = await renderCodeStep();

  await submitCode(user, '123456');

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
});

it('opens onboarding for an account without a profile', async () => {
  const user = await renderCodeStep({ profile: null });

  await submitCode(user, '123456');

  expect(await screen.findByRole('button', { name: 'Ask to join' })).toBeOnTheScreen();
});

it('shows invalid_code under the code', async () => {
  mockApi.onPost('/auth/sessions').reply(401, buildError('invalid_code'));
  const user = await renderCodeStep();

  await submitCode(user, '000000');

  expect(await screen.findByRole('alert', { name: /wrong or has expired/ })).toBeOnTheScreen();
});

it('offers no new code during the first 30 s', async () => {
  await renderCodeStep();

  expect(await screen.findByText(/ask for a new code in \d+ s/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

it('requests a second code after 30 s', async () => {
  const user = await renderCodeStep();
  await advanceTime(31_000);

  await user.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('We sent a new code')).toBeOnTheScreen();
  expect(getRequests('post', '/auth/codes')).toHaveLength(2);
});

it('returns to the typed address to correct it', async () => {
  const user = await renderCodeStep();

  await user.press(await screen.findByRole('button', { name: 'Use a different email' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('grower@example.com');
});
