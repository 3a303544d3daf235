import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, userEvent } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '../../src/services/ServicesContext';
import { setServices } from '../../src/services/serviceRegistry';
import { useConfirmationStore } from '../../src/store/confirmationStore';
import { SESSION_STORAGE_KEY } from '../../src/store/sessionStore';
import { hideToast } from '../../src/store/toastStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildProfile, buildTokens } from './fixtures';
import { mockApi } from './mockApi';

const APP_DIRECTORY = './app';

// The router loads a route on first render. Loading them here, where no timeout runs, keeps Babel's
// work on a cold cache out of the first test.
const routeContext = getMockContext(APP_DIRECTORY);
routeContext.keys().forEach((routePath) => routeContext(routePath));

beforeEach(async () => {
  hideToast();
  useConfirmationStore.setState({ request: null });
  await AsyncStorage.clear();
});

/** Advances the fake clock that `renderRouter` installs, and applies the resulting updates. */
export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Renders the real routes at `url`, with fake services and `mockApi` as the server.
 *
 * @param {string} url
 * @param {object} [options]
 * @param {object | null} [options.profile] The reply to GET /profile; null is a new account.
 * @param {boolean} [options.isSignedIn]
 * @param {'producer' | 'owner'} [options.activeRole]
 * @param {object} [options.services] Replacements for single fake services.
 * @param {object} [options.routes] Extra route components, by path under app/.
 */
export async function renderApp(
  url,
  {
    profile = buildProfile(),
    isSignedIn = true,
    activeRole,
    services: overrides,
    routes = {},
  } = {},
) {
  const services = createFakeServices(overrides);
  setServices(services);
  if (profile) mockApi.onGet('/profile').reply(200, profile);
  if (isSignedIn) {
    const session = {
      ...buildTokens(profile && { userId: profile.id }),
      preferredRole: activeRole,
    };
    await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  }

  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter({ appDir: APP_DIRECTORY, overrides: routes }, { initialUrl: url, wrapper });
  // The first step restores the session; the second delivers the profile and the screen's queries.
  await advanceTime(10);
  await advanceTime(10);

  return { services, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}
