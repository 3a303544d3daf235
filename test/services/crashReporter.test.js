import * as Sentry from '@sentry/react-native';
import { NativeModules } from 'react-native';

import { createCrashReporter } from '../../src/services/device/createCrashReporter';

// The real SDK runs here. Only its native half, which would send the envelopes, is replaced.
jest.mock('react-native', () => {
  // The SDK starts an interval when it is imported, which would keep Jest from exiting.
  jest.useFakeTimers();
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    captureEnvelope: jest.fn(async () => true),
    fetchNativeRelease: async () => ({ id: 'com.headroom.app', version: '1.0.0', build: '1' }),
    fetchNativeDeviceContexts: async () => ({
      contexts: { device: { name: "Sample Owner's phone", model: 'Phone 1' } },
      breadcrumbs: [{ message: 'Tapped 12 Example Road' }],
    }),
    fetchNativeSdkInfo: async () => null,
    fetchNativePackageName: () => null,
    fetchModules: async () => null,
    disableNativeFramesTracking: () => {},
    addBreadcrumb: () => {},
    setContext: () => {},
    setUser: () => {},
    setExtra: () => {},
  };
  return reactNative;
});

const DSN = 'http://key@127.0.0.1/1';
const { captureEnvelope, initNativeSdk } = NativeModules.RNSentry;

/** Reports `error` and returns the event in the envelope that reaches the native SDK. */
async function reportError(crashReporter, error) {
  const envelope = new Promise((resolve) => {
    captureEnvelope.mockImplementation(async (base64) => resolve(atob(base64)));
  });
  crashReporter.captureException(error);

  const [, , eventLine] = (await envelope).split('\n');
  return JSON.parse(eventLine);
}

beforeAll(() => {
  jest.useRealTimers();
  // In development the SDK asks Metro to symbolicate each stack.
  global.__DEV__ = false;
});

describe('createCrashReporter', () => {
  it('does not start the SDK without a DSN', () => {
    createCrashReporter(undefined).captureException(new Error('Failure'));

    expect(initNativeSdk).not.toHaveBeenCalled();
  });

  it("reports an error's type and stack", async () => {
    const event = await reportError(createCrashReporter(DSN), new TypeError('Failure'));

    const [exception] = event.exception.values;
    expect(exception.type).toBe('TypeError');
    expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
  });

  it('sends no name or address, wherever the SDK found one', async () => {
    const crashReporter = createCrashReporter(DSN);
    Sentry.setUser({ username: 'Sample Owner', email: 'owner@example.com' });
    Sentry.setExtra('street', '12 Example Road');

    const event = await reportError(crashReporter, new Error('Sample Owner, 12 Example Road'));

    expect(JSON.stringify(event)).not.toMatch(/Sample Owner|Example Road|owner@example/);
  });

  it('sends no breadcrumbs', async () => {
    const crashReporter = createCrashReporter(DSN);
    Sentry.addBreadcrumb({ message: 'GET /matches?zip=50010' });

    const event = await reportError(crashReporter, new Error('Failure'));

    expect(event.breadcrumbs).toBeUndefined();
  });

  it('turns off breadcrumbs, sessions and personal data in the native SDK', () => {
    createCrashReporter(DSN);

    expect(initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        sendDefaultPii: false,
      }),
    );
  });
});
