import { act, screen } from '@testing-library/react-native';
import { invalidateResources } from '../../src/api/queryClient';
import Text from '../../src/components/Text';
import { buildError, buildMember, buildPage } from '../support/fixtures';
import { mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';

const LIST_URL = '/account/blocked-members';

describe('PagedList', () => {
  it('shows a skeleton until the first page arrives', async () => {
    mockApi.onGet('/blocks').reply(() => new Promise(() => {}));

    await renderApp(LIST_URL);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the list on Retry after a timeout', async () => {
    mockApi.onGet('/blocks').timeout();
    const { user } = await renderApp(LIST_URL);
    await screen.findByText(/didn't answer in 15 seconds/);
    mockApi.onGet('/blocks').reply(200, buildPage([buildMember()]));

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Prairie Ridge')).toBeOnTheScreen();
  });

  it('answers "Awaiting verification" to verification_required', async () => {
    mockApi.onGet('/blocks').reply(403, buildError('verification_required'));

    await renderApp(LIST_URL);

    expect(await screen.findByText('Awaiting verification')).toBeOnTheScreen();
  });

  it('hides the cached rows once the server withdraws access', async () => {
    mockApi.onGet('/blocks').reply(200, buildPage([buildMember()]));
    await renderApp(LIST_URL);
    await screen.findByText('Prairie Ridge');
    mockApi.onGet('/blocks').reply(403, buildError('verification_required'));

    act(() => invalidateResources('blocks'));

    expect(await screen.findByText('Awaiting verification')).toBeOnTheScreen();
    expect(screen.queryByText('Prairie Ridge')).not.toBeOnTheScreen();
  });

  it('says that the cached rows are not current when a refetch fails', async () => {
    mockApi.onGet('/blocks').reply(200, buildPage([buildMember()]));
    await renderApp(LIST_URL);
    await screen.findByText('Prairie Ridge');
    mockApi.onGet('/blocks').reply(500, buildError('internal_error'));

    act(() => invalidateResources('blocks'));

    expect(await screen.findByText(/Couldn't refresh/)).toBeOnTheScreen();
    expect(screen.getByText('Prairie Ridge')).toBeOnTheScreen();
  });

  it('continues with nextCursor at the end of the list', async () => {
    const secondPage = buildPage([buildMember({ id: 'user-3', pseudonym: 'North Forty' })]);
    mockApi
      .onGet('/blocks')
      .reply(({ params }) => [
        200,
        params.cursor === 'page-2' ? secondPage : buildPage([buildMember()], 'page-2'),
      ]);

    await renderApp(LIST_URL);

    expect(await screen.findByText('North Forty')).toBeOnTheScreen();
  });

  it('keeps the loaded rows when the next page fails', async () => {
    mockApi
      .onGet('/blocks')
      .reply(({ params }) =>
        params.cursor
          ? [500, buildError('internal_error')]
          : [200, buildPage([buildMember()], 'page-2')],
      );

    await renderApp(LIST_URL);

    expect(await screen.findByRole('button', { name: 'Retry loading more' })).toBeOnTheScreen();
    expect(screen.getByText('Prairie Ridge')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('opens the tabs on Back from a deep link', async () => {
    const { user } = await renderApp(LIST_URL);

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('tab', { name: 'Explore' })).toBeSelected();
  });

  it('explains an unknown link', async () => {
    await renderApp('/no-such-route');

    expect(screen.getByText("That link doesn't lead anywhere")).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  const renderError = new Error('Sample render failure');
  let isBroken;

  function SampleScreen() {
    if (isBroken) throw renderError;
    return <Text>Recovered</Text>;
  }

  const renderBrokenScreen = () =>
    renderApp('/sample', { routes: { '(member)/sample': SampleScreen } });

  beforeEach(() => {
    isBroken = true;
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => {
    console.error.mockRestore();
  });

  it('reports the error to crashReporter', async () => {
    const { services } = await renderBrokenScreen();

    expect(services.crashReporter.captureException).toHaveBeenCalledWith(renderError);
  });

  it('renders the screen again on Retry', async () => {
    const { user } = await renderBrokenScreen();
    isBroken = false;

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  });
});
