import * as Sentry from '@sentry/react-native';
import { scrubEvent, startCrashReporting } from '../crashReporting';

describe('crash reporting', () => {
  it('stays off without a DSN', () => {
    startCrashReporting(undefined);

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('keeps only the error type and the release', () => {
    const event = scrubEvent({
      type: undefined,
      release: 'app.footlight@1.0.0+1',
      message: 'private text',
      exception: { values: [{ type: 'TypeError', value: 'private text' }] },
      request: { data: 'private text', headers: { Authorization: 'Bearer token' } },
      breadcrumbs: [{ message: 'private text' }],
      extra: { body: 'private text' },
    });

    expect(event).toEqual({
      release: 'app.footlight@1.0.0+1',
      exception: { values: [{ type: 'TypeError' }] },
    });
  });
});
