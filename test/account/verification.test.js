import { screen } from '@testing-library/react-native';
import { PROFILE_POLL_INTERVALS_MS } from '../../src/hooks/useAccountStage';
import { buildProfile } from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { advanceTime, renderApp } from '../support/renderApp';

const PENDING_PROFILE = buildProfile({ verification: 'pending' });
const REJECTED_PROFILE = buildProfile({
  verification: 'rejected',
  rejectionReason: 'Please give your full name.',
});

describe('onboarding', () => {
  async function submitApplication(user) {
    await user.press(screen.getByRole('checkbox', { name: 'Hog producer' }));
    await user.paste(screen.getByLabelText('Pseudonym'), ' Cedar Flats ');
    await user.paste(screen.getByLabelText('Real name'), 'Sample Grower');
    await user.paste(screen.getByLabelText('Farm or company'), 'Example Farms LLC');
    await user.paste(screen.getByLabelText('Home ZIP'), '50010-1234');
    await user.press(screen.getByRole('button', { name: 'Ask to join' }));
  }

  beforeEach(() => {
    mockApi.onPost('/profile').reply(() => {
      mockApi.onGet('/profile').reply(200, PENDING_PROFILE);
      return [201, PENDING_PROFILE];
    });
  });

  it('marks each required field of an empty application', async () => {
    const { user } = await renderApp('/onboarding', { profile: null });

    await user.press(screen.getByRole('button', { name: 'Ask to join' }));

    expect(await screen.findAllByRole('alert')).toHaveLength(5);
  });

  it('sends the parsed application', async () => {
    const { user } = await renderApp('/onboarding', { profile: null });

    await submitApplication(user);

    expect(getRequests('post', '/profile')[0].body).toEqual({
      roles: ['producer'],
      pseudonym: 'Cedar Flats',
      realName: 'Sample Grower',
      company: 'Example Farms LLC',
      homeZip: '50010',
      phone: null,
    });
  });

  it('opens the tabs once the application is accepted', async () => {
    const { user } = await renderApp('/onboarding', { profile: null });

    await submitApplication(user);

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('pending account', () => {
  it('shows the awaiting-verification banner', async () => {
    await renderApp('/profile', { profile: PENDING_PROFILE });

    expect(screen.getByText('Awaiting verification')).toBeOnTheScreen();
  });

  it('receives the approval without a restart', async () => {
    await renderApp('/profile', { profile: PENDING_PROFILE });

    mockApi.onGet('/profile').reply(200, buildProfile());
    await advanceTime(PROFILE_POLL_INTERVALS_MS.pending);

    expect(await screen.findByText(/You're approved/)).toBeOnTheScreen();
    expect(screen.queryByText('Awaiting verification')).not.toBeOnTheScreen();
  });
});

describe('rejected account', () => {
  it("shows the moderator's reason in place of the tabs", async () => {
    await renderApp('/profile', { profile: REJECTED_PROFILE });

    expect(screen.getByText('Please give your full name.')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  it('returns to the tabs after resubmitting', async () => {
    mockApi.onPatch('/profile').reply(() => {
      mockApi.onGet('/profile').reply(200, PENDING_PROFILE);
      return [200, PENDING_PROFILE];
    });
    const { user } = await renderApp('/application', { profile: REJECTED_PROFILE });
    await user.press(screen.getByRole('button', { name: 'Correct and resubmit' }));

    await user.paste(screen.getByLabelText('Real name'), 'Sample Q. Grower');
    await user.press(screen.getByRole('button', { name: 'Resubmit' }));

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  it('offers no resubmission while suspended', async () => {
    await renderApp('/application', { profile: { ...REJECTED_PROFILE, isSuspended: true } });

    expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Correct and resubmit' })).not.toBeOnTheScreen();
  });
});

describe('push token', () => {
  it('is saved on a verified account that lacks it', async () => {
    await renderApp('/profile', { profile: buildProfile({ pushToken: null }) });

    expect(getRequests('patch', '/profile')[0].body).toEqual({ pushToken: 'fake-push-token' });
  });

  it('is not requested before approval', async () => {
    await renderApp('/profile', { profile: { ...PENDING_PROFILE, pushToken: null } });

    expect(getRequests('patch', '/profile')).toEqual([]);
  });
});
