import { captureException, init } from '@sentry/react-native';

function serializeException({ type, stacktrace, mechanism }) {
  // The message is left out, because it can quote whatever the member typed.
  return {
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Builds the event from an allowlist: where the error happened, and on what build and system. */
function serializeEvent(event) {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } =
    event;
  const { os, device } = event.contexts ?? {};

  return {
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    exception: { values: event.exception?.values?.map(serializeException) },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}

/**
 * Reports errors to Sentry. Without `dsn` the SDK is never started and nothing is sent.
 *
 * @param {string} [dsn]
 * @returns {import('../interfaces').CrashReporter}
 */
export function createCrashReporter(dsn) {
  if (!dsn) return { captureException: () => {} };

  init({
    dsn,
    beforeSend: serializeEvent,
    // Native crashes do not pass through beforeSend, so these options also keep them clean.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    sendClientReports: false,
  });

  return {
    captureException: (error) => {
      captureException(error);
    },
  };
}
