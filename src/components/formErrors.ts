import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessage';

/** For `useAction`'s `onError`: marks the fields that the server named. Returns whether any was. */
export function markFormErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): boolean {
  if (!(error instanceof ApiError)) return false;
  const isFormField = (name: unknown): name is Path<Values> =>
    typeof name === 'string' && name in form.getValues();
  const names = [error.details.field, error.details.fields].flat().filter(isFormField);
  names.forEach((name) => form.setError(name, { message: getErrorMessage(error) }));
  return names.length > 0;
}
