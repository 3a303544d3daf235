import { screen, within } from '@testing-library/react-native';
import {
  buildClassified,
  buildError,
  buildMember,
  buildPage,
  buildProfile,
} from '../support/fixtures';
import { getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

const VERIFICATION_PATH = '/moderation/users/user-applicant/verification';
const RESOLUTION_PATH = '/moderation/flags/flag-1/resolution';

const APPLICANT = {
  id: 'user-applicant',
  pseudonym: 'North Forty',
  realName: 'Sample Applicant',
  company: 'Example Pork',
  phone: null,
  homeAreaName: 'Sioux County, IA',
  roles: ['owner'],
  verification: 'pending',
  rejectionReason: null,
  isSuspended: false,
  appliedAt: 1_800_000_000_000,
};

const SUSPENDED_USER = {
  ...APPLICANT,
  id: 'user-suspended',
  verification: 'rejected',
  rejectionReason: 'Repeated spam.',
  isSuspended: true,
};

const FLAGGED_CLASSIFIED = {
  id: 'flag-1',
  targetType: 'classified',
  targetId: 'classified-1',
  author: buildMember(),
  isAuthorSuspended: false,
  reasons: ['Spam or scam', 'Spam or scam'],
  createdAt: Date.now(),
  classified: buildClassified({ thumbnailUrls: ['/api/v1/photos/sample-thumbnail.jpg'] }),
};

async function renderQueue(queueName) {
  const { user } = await renderApp('/review-queue', {
    profile: buildProfile({ isModerator: true }),
  });
  await user.press(await screen.findByRole('radio', { name: `${queueName} (1)` }));
  return user;
}

async function pressInDialog(user, title, name) {
  await user.press(within(await screen.findByLabelText(title)).getByRole('button', { name }));
}

beforeEach(() => {
  mockApi
    .onGet('/moderation/users')
    .reply(({ params }) => [
      200,
      buildPage([params.queue === 'pending' ? APPLICANT : SUSPENDED_USER]),
    ]);
  mockApi.onGet('/moderation/flags').reply(200, buildPage([FLAGGED_CLASSIFIED]));
  mockApi.onPut().reply(204);
  mockApi.onDelete().reply(204);
});

it('is unreachable without the moderator flag', async () => {
  await renderApp('/review-queue');

  expect(screen).not.toHavePathname('/review-queue');
});

describe('applicants', () => {
  it('approves the application that the moderator saw', async () => {
    const user = await renderQueue('Applicants');

    await user.press(screen.getByRole('button', { name: 'Approve North Forty' }));

    expect(getRequests('put', VERIFICATION_PATH)[0].body).toEqual({
      verification: 'verified',
      expectedAppliedAt: APPLICANT.appliedAt,
    });
  });

  it('explains application_changed', async () => {
    mockApi.onPut().reply(409, buildError('application_changed'));
    const user = await renderQueue('Applicants');

    await user.press(screen.getByRole('button', { name: 'Approve North Forty' }));

    expect(await screen.findByText(/just changed their details/)).toBeOnTheScreen();
  });

  it('requires a reason to reject', async () => {
    const user = await renderQueue('Applicants');
    await user.press(screen.getByRole('button', { name: 'Reject North Forty' }));

    await user.press(await screen.findByRole('button', { name: 'Reject application' }));

    expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  });

  it('rejects with the typed reason', async () => {
    const user = await renderQueue('Applicants');
    await user.press(screen.getByRole('button', { name: 'Reject North Forty' }));

    await user.paste(await screen.findByLabelText('Reason'), 'Add your last name.');
    await user.press(screen.getByRole('button', { name: 'Reject application' }));

    expect(getRequests('put', VERIFICATION_PATH)[0].body).toMatchObject({
      verification: 'rejected',
      reason: 'Add your last name.',
    });
  });
});

describe('flagged content', () => {
  it('shows the content with its reasons counted', async () => {
    await renderQueue('Flagged');

    expect(screen.getByText('Stainless wet-dry feeders')).toBeOnTheScreen();
    expect(screen.getByText('Spam or scam (2)')).toBeOnTheScreen();
  });

  it("shows a classified's photos", async () => {
    await renderQueue('Flagged');

    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  it('removes the content after a confirmation', async () => {
    const user = await renderQueue('Flagged');

    await user.press(screen.getByRole('button', { name: 'Remove' }));
    await pressInDialog(user, 'Remove this post?', 'Remove');

    expect(getRequests('put', RESOLUTION_PATH)[0].body).toEqual({ resolution: 'removed' });
  });

  it('dismisses the flag', async () => {
    const user = await renderQueue('Flagged');

    await user.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(getRequests('put', RESOLUTION_PATH)[0].body).toEqual({ resolution: 'dismissed' });
  });

  it('suspends the author with a preset reason', async () => {
    const user = await renderQueue('Flagged');
    await user.press(screen.getByRole('button', { name: 'Suspend author' }));

    await user.press(await screen.findByRole('radio', { name: 'Spam' }));
    await user.press(screen.getByRole('button', { name: 'Suspend member' }));

    expect(getRequests('put', '/moderation/users/user-other/suspension')[0].body).toEqual({
      reason: 'Repeated spam.',
    });
  });
});

it('lifts a suspension after a confirmation', async () => {
  const user = await renderQueue('Suspended');

  await user.press(screen.getByRole('button', { name: 'Lift suspension of North Forty' }));
  await pressInDialog(user, 'Let North Forty back in?', 'Lift suspension');

  expect(getRequests('delete', '/moderation/users/user-suspended/suspension')).toHaveLength(1);
});
