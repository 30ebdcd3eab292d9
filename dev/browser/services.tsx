import type { PropsWithChildren } from 'react';
import { TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { colors } from '@/constants/theme';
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

/** Removes browser defaults that a phone does not have, and stacks views in source order. */
const PHONE_STYLES = `
  * { scrollbar-width: none }
  input, textarea { outline: none }
  button { text-align: inherit }
  svg, input, textarea { position: relative }
  div:has(+ input[role=switch]) { background-color: ${colors.textPrimary} !important }`;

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
  document.head.appendChild(document.createElement('style')).textContent = PHONE_STYLES;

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
