import {
  addEventListener as addNetInfoListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { randomUUID } from 'expo-crypto';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import type { Billing, Services } from '../types';
import { deviceCamera } from './camera';
import { DeviceDateInput } from './DeviceDateInput';
import { deviceFiles } from './files';
import { createDeviceNotifier } from './notifier';
import { deviceWebRtc } from './webrtc';

const TOKEN_KEY = 'sessionToken';

const refusePayment = () => Promise.resolve({ status: 'unavailable' as const });

/** Refuses every purchase until a billing provider is connected: see docs/providers.md. */
const unavailableBilling: Billing = {
  store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
  purchase: refusePayment,
  restore: () => Promise.resolve([]),
  finishTransaction: () => Promise.resolve(),
  onTransaction: () => () => undefined,
};

export function createDeviceServices(apiBaseUrl: string): Services {
  // By default NetInfo probes a Google address.
  configureNetInfo({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  return {
    apiBaseUrl,
    tokenStorage: {
      getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
      setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
      deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
    },
    billing: unavailableBilling,
    cardPayments: { pay: refusePayment },
    notifier: createDeviceNotifier(),
    files: deviceFiles,
    camera: deviceCamera,
    webRtc: deviceWebRtc,
    watchConnectivity: (listener) =>
      addNetInfoListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
    preventScreenCapture() {
      const key = randomUUID();
      void preventScreenCaptureAsync(key);
      return () => void allowScreenCaptureAsync(key);
    },
    // The system's own form needs no permission to read the calendar.
    addCalendarEvent: async (event) => void (await createEventInCalendarAsync(event)),
    DateInput: DeviceDateInput,
  };
}
