import { TextInput } from 'react-native';
import type { DateInputProps, Services } from '@/services/types';
import { createFakeCamera } from './fakeCamera';
import { createFakeWebRtc } from './fakeWebRtc';

const createAsyncMock = () => jest.fn(() => Promise.resolve());
const createSubscriptionMock = () => jest.fn(() => () => undefined);

/** Change it with `fireEvent.changeText(field, '2027-02-21T00:30')`. */
function FakeDateInput({ label, value, onChange }: DateInputProps) {
  return (
    <TextInput
      aria-label={label}
      value={value?.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

/** Every payment succeeds unless a test replaces the mock. */
export function createFakeServices(): Services {
  return {
    apiBaseUrl: 'http://api.test',
    tokenStorage: {
      getToken: jest.fn(() => Promise.resolve(null)),
      setToken: createAsyncMock(),
      deleteToken: createAsyncMock(),
    },
    billing: {
      store: 'google_play',
      purchase: jest.fn(() =>
        Promise.resolve({
          status: 'purchased' as const,
          storeTxId: 'transaction-1',
          receipt: 'receipt-1',
        }),
      ),
      restore: jest.fn(() => Promise.resolve([])),
      finishTransaction: createAsyncMock(),
      onTransaction: createSubscriptionMock(),
    },
    cardPayments: { pay: jest.fn(() => Promise.resolve({ status: 'paid' as const })) },
    notifier: {
      register: jest.fn(() => Promise.resolve(true)),
      showMessage: createAsyncMock(),
      scheduleReminders: createAsyncMock(),
      clearMessages: createAsyncMock(),
      onMessage: createSubscriptionMock(),
    },
    files: {
      appendToForm: createAsyncMock(),
      shareRemoteFile: createAsyncMock(),
      shareTextFile: createAsyncMock(),
      shareViewImage: createAsyncMock(),
      clearCache: createAsyncMock(),
    },
    camera: createFakeCamera(),
    webRtc: createFakeWebRtc(),
    watchConnectivity: createSubscriptionMock(),
    preventScreenCapture: createSubscriptionMock(),
    addCalendarEvent: createAsyncMock(),
    DateInput: FakeDateInput,
  };
}
