import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import {
  formatDate,
  formatDateTime,
  formatDay,
  formatMoney,
  formatNumber,
  formatRelativeTime,
  formatTime,
  setFormatLanguage,
} from '@/lib/format';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources = { en, es };
export type Language = keyof typeof resources;
export const NAMESPACES = Object.keys(en).filter((name): name is keyof typeof en => name in en);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders the result as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

/** Used in a translation as `{{amountCents, money}}`. */
const FORMATTERS: Record<string, (value: number) => string> = {
  money: (amountCents) => formatMoney(amountCents),
  number: formatNumber,
  time: formatTime,
  day: formatDay,
  date: formatDate,
  dateTime: formatDateTime,
  relative: formatRelativeTime,
  wait: (seconds) =>
    seconds < 60
      ? i18n.t('seconds', { count: seconds })
      : i18n.t('minutes', { count: Math.ceil(seconds / 60) }),
};
Object.entries(FORMATTERS).forEach(([name, formatValue]) =>
  i18n.services.formatter?.add(name, formatValue),
);

export function setLanguage(language: Language): void {
  setFormatLanguage(language);
  if (i18n.language !== language) void i18n.changeLanguage(language);
}
