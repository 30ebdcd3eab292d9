import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { registerApp } from '@/registerApp';
import type * as DeviceServices from '@/services/device';
import type * as BrowserServices from './browser/services';
import { DevOverlay } from './DevOverlay';
import { fakeBilling, fakeCardPayments } from './fakes/payments';

/* eslint-disable @typescript-eslint/no-require-imports, @typescript-eslint/no-unsafe-assignment --
 * Each platform's modules throw when they are imported on the other one. */
function createPlatform() {
  if (Platform.OS === 'web') {
    const browser: typeof BrowserServices = require('./browser/services');
    return { services: browser.createBrowserServices(), Wrapper: browser.PhoneInsets };
  }
  const device: typeof DeviceServices = require('@/services/device');
  // A phone reaches the API on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return { services: device.createDeviceServices(`http://${host}:4000`) };
}

const { services, Wrapper } = createPlatform();
registerApp(
  { ...services, billing: fakeBilling, cardPayments: fakeCardPayments },
  { Wrapper, Overlay: DevOverlay },
);
