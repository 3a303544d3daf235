import { screen, within } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { getSession } from '../../src/store/sessionStore';
import { buildError, buildProfile } from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

function acceptProfileChanges() {
  mockApi.onPatch('/profile').reply(({ data }) => [200, buildProfile(JSON.parse(data))]);
}

async function replaceText(user, label, text) {
  await user.paste(screen.getByLabelText(label), text);
}

describe('Profile', () => {
  it('shows the private details', async () => {
    await renderApp('/profile');

    expect(screen.getByText('Sample Grower')).toBeOnTheScreen();
    expect(screen.getByText('Example Farms LLC')).toBeOnTheScreen();
    expect(screen.getByText('Ames, IA')).toBeOnTheScreen();
  });

  it('stores the role chosen with the role switch', async () => {
    const { user } = await renderApp('/profile');

    await user.press(screen.getByRole('radio', { name: 'Barn owner' }));

    expect(screen.getByRole('radio', { name: 'Barn owner' })).toBeChecked();
    expect(getSession().preferredRole).toBe('owner');
  });

  it('ignores a stored role that the profile no longer has', async () => {
    await renderApp('/profile', {
      profile: buildProfile({ roles: ['producer'] }),
      activeRole: 'owner',
    });

    expect(screen.getByRole('radio', { name: 'Hog producer' })).toBeChecked();
  });

  it('preselects the second role for a member who adds it', async () => {
    const { user } = await renderApp('/profile', {
      profile: buildProfile({ roles: ['producer'] }),
    });

    await user.press(screen.getByRole('button', { name: 'I also have barn space' }));

    expect(screen.getByRole('checkbox', { name: 'Barn owner' })).toBeChecked();
  });

  it('has no Review queue link without the moderator flag', async () => {
    await renderApp('/profile');

    expect(screen.queryByRole('button', { name: 'Review queue' })).not.toBeOnTheScreen();
  });

  it('has no Membership link when Billing has no offers', async () => {
    await renderApp('/profile', { services: { billing: createFakeBilling({ offers: [] }) } });

    expect(screen.queryByRole('button', { name: 'Membership' })).not.toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  it('saves a new pseudonym without a confirmation and returns to Profile', async () => {
    acceptProfileChanges();
    const { user } = await renderApp('/profile');
    await user.press(screen.getByRole('button', { name: 'Edit profile' }));

    await replaceText(user, 'Pseudonym', 'North Forty');
    await user.press(screen.getByRole('button', { name: 'Save changes' }));

    expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
    expect(screen).toHavePathname('/profile');
  });

  it('warns that a new real name needs verification again', async () => {
    const { user } = await renderApp('/account/edit');

    await replaceText(user, 'Real name', 'Sample Person');
    await user.press(screen.getByRole('button', { name: 'Save changes' }));

    const dialog = await screen.findByLabelText('Save these changes?');
    expect(within(dialog).getByText(/A moderator must check your new name/)).toBeOnTheScreen();
  });

  it('warns that dropping the owner role hides the barns', async () => {
    const { user } = await renderApp('/account/edit');

    await user.press(screen.getByRole('checkbox', { name: 'Barn owner' }));
    await user.press(screen.getByRole('button', { name: 'Save changes' }));

    expect(await screen.findByText(/Your barns will be hidden/)).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const { user } = await renderApp('/account/edit');
    await replaceText(user, 'Farm or company', 'Example Pork');
    await user.press(screen.getByRole('button', { name: 'Save changes' }));

    await user.press(await screen.findByRole('button', { name: 'Cancel' }));

    expect(getRequests('patch', '/profile')).toEqual([]);
    expect(screen.getByLabelText('Farm or company')).toHaveDisplayValue('Example Pork');
  });

  it('shows pseudonym_taken under the pseudonym', async () => {
    mockApi.onPatch('/profile').reply(409, buildError('pseudonym_taken'));
    const { user } = await renderApp('/account/edit');

    await user.press(screen.getByRole('button', { name: 'Save changes' }));

    expect(await screen.findByRole('alert', { name: /Another member has/ })).toBeOnTheScreen();
  });
});
