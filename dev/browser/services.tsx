import type { PropsWithChildren } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import type { Services } from '@/services/types';
import { fakeNotifier } from '../fakes/notifier';
import { BrowserDateInput } from './BrowserDateInput';
import { browserCamera } from './camera';
import { browserFiles, downloadCalendarEvent } from './files';
import { browserWebRtc } from './webrtc';

const TOKEN_KEY = 'footlight.token';
/** Set by the end-to-end tests, whose API runs on another port. */
const API_PORT_KEY = 'footlight.apiPort';
const PHONE_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };

/** A browser's insets are zero, which would hide missing padding. */
export function PhoneInsets({ children }: PropsWithChildren) {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}

function watchConnectivity(listener: (isOnline: boolean) => void) {
  const controller = new AbortController();
  for (const type of ['online', 'offline'])
    window.addEventListener(type, () => listener(navigator.onLine), controller);
  listener(navigator.onLine);
  return () => controller.abort();
}

export function createBrowserServices(): Omit<Services, 'billing' | 'cardPayments'> {
  // `BottomSheetTextInput` calls this on blur, and react-native-web does not define it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  // A phone draws no focus outline or scroll bar, and stacks every view in source order.
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent =
    'input, textarea { outline: none } * { scrollbar-width: none } button { text-align: inherit } svg, input, textarea { position: relative }';

  return {
    apiBaseUrl: `http://${location.hostname}:${localStorage.getItem(API_PORT_KEY) ?? 4000}`,
    tokenStorage: {
      getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
      setToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
      deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
    },
    notifier: fakeNotifier,
    files: browserFiles,
    camera: browserCamera,
    webRtc: browserWebRtc,
    watchConnectivity,
    preventScreenCapture: () => () => undefined,
    addCalendarEvent: downloadCalendarEvent,
    DateInput: BrowserDateInput,
  };
}
