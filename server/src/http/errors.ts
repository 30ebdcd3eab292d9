/** `message` is for developers. The app translates `code` and interpolates `details`. */
export class AppError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}

/** Also used for a record that exists but belongs to someone else, so that neither leaks. */
export function requireFound<Value>(value: Value | undefined | null, description: string): Value {
  if (value === undefined || value === null) {
    throw new AppError(404, 'not_found', `${description} was not found`);
  }
  return value;
}
