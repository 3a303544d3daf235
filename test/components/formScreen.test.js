import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { apiClient, withIdempotencyKey } from '../../src/api/client';
import DateField from '../../src/components/forms/DateField';
import FormScreen from '../../src/components/forms/FormScreen';
import IntegerField from '../../src/components/forms/IntegerField';
import MoneyField from '../../src/components/forms/MoneyField';
import ZipField from '../../src/components/forms/ZipField';
import { useDraftForm } from '../../src/hooks/useDraftForm';
import { createIntegerRule, createZipRule } from '../../src/utils/fieldRules';
import { buildError, buildProfile, buildTokens } from '../support/fixtures';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';

function SampleForm() {
  const form = useDraftForm({
    defaultValues: { headCount: '', zip: '50010', startDate: '2027-03-08' },
    rules: { headCount: createIntegerRule(), zip: createZipRule() },
    onSubmit: (values, key) => apiClient.post('/samples', values, withIdempotencyKey(key)),
    onSuccess: () => router.back(),
  });

  return (
    <FormScreen form={form} title="Sample" submitLabel="Save">
      <IntegerField form={form} name="headCount" label="Head count" />
      <MoneyField form={form} name="rate" label="Rate" />
      <ZipField form={form} name="zip" label="ZIP" />
      <DateField clearable form={form} name="startDate" label="Pigs in" />
    </FormScreen>
  );
}

async function renderForm(options) {
  const routes = { '(member)/sample': SampleForm };
  const { user } = await renderApp('/profile', { routes, ...options });
  act(() => router.push('/sample'));
  await advanceTime(10);
  return user;
}

async function renderChangedForm(headCount = '2,400 hd') {
  const user = await renderForm();
  await user.paste(screen.getByLabelText('Head count'), headCount);
  return user;
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime(10);
}

const getSubmits = () => getRequests('post', '/samples');

describe('fields', () => {
  it('submits parsed values', async () => {
    const user = await renderChangedForm();

    await pressButton(user, 'Save');

    expect(getSubmits()[0].body).toEqual({
      headCount: 2400,
      zip: '50010',
      startDate: '2027-03-08',
    });
  });

  it('keeps invalid text and names the cause', async () => {
    const user = await renderChangedForm('2400-2500');

    await pressButton(user, 'Save');

    expect(screen.getByRole('alert', { name: 'Enter one number, not a range' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Head count')).toHaveDisplayValue('2400-2500');
  });

  it('hides the dollar prefix when the text has its own', async () => {
    const user = await renderForm();
    expect(screen.getByText('$')).toBeOnTheScreen();

    await user.paste(screen.getByLabelText('Rate'), '$250');

    expect(screen.queryByText('$')).not.toBeOnTheScreen();
  });

  it('shows the town of a known ZIP code', async () => {
    await renderForm();

    expect(await screen.findByText('Ames, IA')).toBeOnTheScreen();
  });

  it('blocks saving with an unknown ZIP code', async () => {
    const user = await renderForm();
    await user.paste(screen.getByLabelText('ZIP'), '00000');
    await screen.findByText('ZIP code not found');

    await pressButton(user, 'Save');

    expect(getSubmits()).toEqual([]);
  });

  it('shows the date chosen in the picker', async () => {
    const user = await renderForm();
    await pressButton(user, 'Pigs in, Mar 8, 2027');

    fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-07-05');

    expect(await screen.findByRole('button', { name: 'Pigs in, Jul 5, 2027' })).toBeOnTheScreen();
  });

  it('submits null for a cleared date', async () => {
    const user = await renderForm();

    await pressButton(user, 'Clear Pigs in');
    await pressButton(user, 'Save');

    expect(getSubmits()[0].body.startDate).toBeNull();
  });
});

describe('failed submit', () => {
  it("shows a server error's reason as its field's alert", async () => {
    const error = buildError('validation_failed', { field: 'startDate', reason: 'date_in_past' });
    mockApi.onPost('/samples').reply(400, error);
    const user = await renderChangedForm();

    await pressButton(user, 'Save');

    expect(screen.getByRole('alert', { name: 'Choose today or a later date' })).toBeOnTheScreen();
  });

  it('keeps the typed text after a timeout', async () => {
    mockApi.onPost('/samples').timeout();
    const user = await renderChangedForm();

    await pressButton(user, 'Save');

    expect(screen.getByText(/didn't answer in 15 seconds/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Head count')).toHaveDisplayValue('2,400 hd');
  });

  it('repeats the Idempotency-Key on a retry', async () => {
    mockApi.onPost('/samples').timeout();
    const user = await renderChangedForm();

    await pressButton(user, 'Save');
    await pressButton(user, 'Save');

    const [firstKey, secondKey] = getSubmits().map(({ headers }) => headers['Idempotency-Key']);
    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  it('saves after the access token expired in mid-form', async () => {
    const user = await renderChangedForm();
    mockApi.onPost('/auth/sessions/refresh').reply(200, buildTokens({ accessToken: 'access-2' }));
    mockApi
      .onPost('/samples')
      .reply(({ headers }) =>
        headers.Authorization === 'Bearer access-2' ? [201] : [401, buildError('unauthenticated')],
      );

    await pressButton(user, 'Save');

    expect(screen).toHavePathname('/profile');
    expect(getSubmits()[1].body).toEqual(getSubmits()[0].body);
  });
});

describe('leaving', () => {
  it('leaves an unchanged form at once', async () => {
    const user = await renderForm();

    await pressButton(user, 'Back');

    expect(screen).toHavePathname('/profile');
  });

  it.each([
    ['Keep editing', '/sample'],
    ['Discard', '/profile'],
  ])('asks about a changed form, and "%s" ends on %s', async (answer, expectedPathname) => {
    const user = await renderChangedForm();

    await pressButton(user, 'Back');
    await pressButton(user, answer);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('disabled form', () => {
  it('states the reason offline', async () => {
    await renderForm();

    act(disconnectServer);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText("You're offline. Reconnect to do this.")).toBeOnTheScreen();
  });

  it('states the reason for a pending account', async () => {
    await renderForm({ profile: buildProfile({ verification: 'pending' }) });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(/once you are approved/)).toBeOnTheScreen();
  });
});
