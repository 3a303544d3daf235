import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import Button from '../../src/components/Button';
import FlagButton from '../../src/components/moderation/FlagButton';
import { useBlockMember } from '../../src/hooks/useBlocks';
import { buildMember, buildProfile } from '../support/fixtures';
import { disconnectServer, getRequests, mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

function SampleScreen() {
  const blockMember = useBlockMember();

  return (
    <>
      <FlagButton targetType="facility" targetId="facility-1" />
      <Button label="Block member" onPress={() => blockMember(buildMember())} />
    </>
  );
}

function renderSample(options) {
  return renderApp('/sample', { routes: { '(member)/sample': SampleScreen }, ...options });
}

const pressFlagButton = (user) =>
  user.press(screen.getByRole('button', { name: 'Flag for a moderator' }));

describe('FlagButton', () => {
  it('sends the target and the reason', async () => {
    mockApi.onPost('/flags').reply(201, {});
    const { user } = await renderSample();
    await pressFlagButton(user);

    await user.press(await screen.findByRole('radio', { name: 'False details' }));
    await user.press(screen.getByRole('button', { name: 'Send to moderators' }));

    expect(getRequests('post', '/flags')[0].body).toEqual({
      targetType: 'facility',
      targetId: 'facility-1',
      reason: 'False details',
    });
  });

  it('hides the screen behind the sheet from screen readers', async () => {
    const { user } = await renderSample();

    await pressFlagButton(user);
    await screen.findByLabelText('Reason');

    expect(screen.queryByRole('button', { name: 'Block member' })).not.toBeOnTheScreen();
  });

  it('keeps the typed reason when the sheet is closed', async () => {
    const { user } = await renderSample();
    await pressFlagButton(user);
    await user.paste(await screen.findByLabelText('Reason'), 'This barn burned down');

    await user.press(screen.getByRole('button', { name: 'Close' }));
    await pressFlagButton(user);

    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('This barn burned down');
  });

  it("closes the sheet on Android's back button and consumes the event", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { user } = await renderSample();
    await pressFlagButton(user);
    await screen.findByLabelText('Reason');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    const isConsumed = await act(async () => handleBackPress());

    expect(isConsumed).toBe(true);
    expect(screen.queryByLabelText('Reason')).not.toBeOnTheScreen();
  });

  it('answers "Awaiting verification" for a pending account', async () => {
    const { user } = await renderSample({ profile: buildProfile({ verification: 'pending' }) });

    await pressFlagButton(user);

    expect(await screen.findByRole('heading', { name: 'Awaiting verification' })).toBeOnTheScreen();
  });

  it('explains that it needs a connection', async () => {
    const { user } = await renderSample();
    act(disconnectServer);

    await pressFlagButton(user);

    expect(await screen.findByText(/Reconnect to do this/)).toBeOnTheScreen();
  });
});

describe('useBlockMember', () => {
  it.each([
    ['Block', 1],
    ['Cancel', 0],
  ])('answered with %s sends %d requests', async (name, requestCount) => {
    const { user } = await renderSample();
    await user.press(screen.getByRole('button', { name: 'Block member' }));

    await user.press(await screen.findByRole('button', { name }));

    expect(getRequests('put', '/blocks/user-other')).toHaveLength(requestCount);
  });
});
