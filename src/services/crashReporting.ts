import * as Sentry from '@sentry/react-native';

/**
 * Keeps the error's type, stack and release. Error messages, breadcrumbs and request data can
 * quote user text or a token, so they are removed.
 */
export function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({ ...exception, value: undefined }));
  return {
    ...event,
    exception: { values },
    message: undefined,
    logentry: undefined,
    breadcrumbs: undefined,
    request: undefined,
    extra: undefined,
    user: undefined,
  };
}

/** Does nothing without a `dsn`. The SDK tags events with the native app's version and build. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  // Native crash reports bypass `beforeSend`, so breadcrumbs are not collected at all.
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: scrubEvent });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
