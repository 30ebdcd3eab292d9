import { i18n, NAMESPACES } from '@/i18n';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { reportError } from '@/services/crashReporting';
import { ApiError } from './ApiError';

/** Translates `errors.<code>`, from whichever namespace defines it, with the error's details. */
export function getErrorMessage(error: unknown): string {
  const defaultValue = i18n.t('errors.internal_error');
  if (!(error instanceof ApiError)) return defaultValue;
  return i18n.t(`errors.${error.code}`, {
    ns: NAMESPACES,
    defaultValue,
    replace: error.details,
    count: Number(error.details.count ?? 1),
  });
}

export function showError(error: unknown): void {
  if (!(error instanceof ApiError)) reportError(error);
  playHaptic('error');
  showToast({ message: getErrorMessage(error), tone: 'danger' });
}
