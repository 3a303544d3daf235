import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { buildError, buildMember, buildPage, buildProfile } from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

describe('Notification settings', () => {
  it('sends only the changed setting', async () => {
    const { user } = await renderApp('/account/notifications');

    await user.press(screen.getByRole('switch', { name: 'Unread chats' }));

    expect(getRequests('patch', '/profile')[0].body).toEqual({
      notificationSettings: { unreadEmail: false },
    });
  });

  it('restores the switch when saving fails', async () => {
    mockApi.onPatch('/profile').reply(500, buildError('internal_error'));
    const { user } = await renderApp('/account/notifications');

    await user.press(screen.getByRole('switch', { name: 'Unread chats' }));

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Unread chats' })).toBeChecked();
  });

  it("omits the owner's alert for a producer", async () => {
    await renderApp('/account/notifications', { profile: buildProfile({ roles: ['producer'] }) });

    expect(screen.queryByRole('switch', { name: /Wanted post fits/ })).not.toBeOnTheScreen();
  });
});

describe('Blocked members', () => {
  it('removes an unblocked member from the list', async () => {
    mockApi.onGet('/blocks').reply(200, buildPage([buildMember()]));
    mockApi.onDelete('/blocks/user-other').reply(() => {
      mockApi.onGet('/blocks').reply(200, buildPage());
      return [204];
    });
    const { user } = await renderApp('/account/blocked-members');

    await user.press(await screen.findByRole('button', { name: 'Unblock Prairie Ridge' }));

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });
});

describe('Membership', () => {
  it('marks a purchased offer as active', async () => {
    const { user } = await renderApp('/account/membership');

    await user.press(await screen.findByRole('button', { name: 'Buy for $9.99 / month' }));

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('reports a failed purchase', async () => {
    const billing = {
      ...createFakeBilling(),
      purchase: () => Promise.reject(new Error('Declined')),
    };
    const { user } = await renderApp('/account/membership', { services: { billing } });

    await user.press(await screen.findByRole('button', { name: 'Buy for $9.99 / month' }));

    expect(await screen.findByText(/didn't go through/)).toBeOnTheScreen();
  });

  it('restores a purchase from another phone', async () => {
    const billing = createFakeBilling({ restorableOfferIds: ['supporter-yearly'] });
    const { user } = await renderApp('/account/membership', { services: { billing } });

    await user.press(screen.getByRole('button', { name: 'Restore purchases' }));

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });
});
