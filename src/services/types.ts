import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';
import type { CameraServices } from './camera';
import type { WebRtcServices } from './webrtc';

export interface StoreTransaction {
  storeTxId: string;
  receipt: string;
}

type UnpaidResult = { status: 'cancelled' | 'failed' | 'pending' | 'unavailable' };

export interface Billing {
  /** Decides whether a refund is money or a credit. */
  store: 'app_store' | 'google_play';
  /** The store must put `intentId` in the receipt. */
  purchase: (
    productId: string,
    intentId: string,
  ) => Promise<({ status: 'purchased' } & StoreTransaction) | UnpaidResult>;
  /** Returns the transactions that were paid and not finished. */
  restore: () => Promise<StoreTransaction[]>;
  finishTransaction: (storeTxId: string) => Promise<void>;
  /** For a `pending` purchase that completes later. Returns the function that unsubscribes. */
  onTransaction: (listener: (transaction: StoreTransaction) => void) => () => void;
}

export interface CardPayments {
  pay: (payment: {
    clientSecret: string;
    amountCents: number;
  }) => Promise<{ status: 'paid' } | UnpaidResult>;
}

export interface NotifierMessage {
  id: string;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
}

export interface Notifier {
  /** Asks for permission, and returns whether it is granted. */
  register: () => Promise<boolean>;
  showMessage: (message: NotifierMessage) => Promise<void>;
  /** Replaces every scheduled reminder. */
  scheduleReminders: (reminders: (NotifierMessage & { deliverAt: Date })[]) => Promise<void>;
  /** Removes shown and scheduled messages. */
  clearMessages: () => Promise<void>;
  /** Called when a message is tapped. Returns the function that unsubscribes. */
  onMessage: (listener: (message: Pick<NotifierMessage, 'path'>) => void) => () => void;
}

export interface TokenStorage {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
}

export interface Files {
  appendToForm: (form: FormData, fieldName: string, file: LocalFile) => Promise<void>;
  /** Downloads `url` and opens the share sheet, which also offers to save the file. */
  shareRemoteFile: (url: string, file: SharedFile) => Promise<void>;
  shareTextFile: (text: string, file: SharedFile) => Promise<void>;
  /** Shares a PNG of the view, which needs `collapsable={false}`. */
  shareViewImage: (view: RefObject<View | null>) => Promise<void>;
  clearCache: () => Promise<void>;
}

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location?: string;
  notes?: string;
}

export interface DateInputProps {
  label: string;
  mode: 'date' | 'time';
  value: Date | null;
  /** Where the picker opens while `value` is null. */
  initialValue?: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

/** Everything that depends on a native module or a provider; an entry point hands it in. */
export interface Services {
  apiBaseUrl: string;
  tokenStorage: TokenStorage;
  billing: Billing;
  cardPayments: CardPayments;
  notifier: Notifier;
  files: Files;
  camera: CameraServices;
  webRtc: WebRtcServices;
  /** Returns the function that unsubscribes. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Returns the function that allows screenshots again. */
  preventScreenCapture: () => () => void;
  addCalendarEvent: (event: CalendarEvent) => Promise<void>;
  /** The inside of a date or time field: shows the value and opens the system picker. */
  DateInput: ComponentType<DateInputProps>;
}
