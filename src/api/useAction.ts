import { onlineManager, useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useRef } from 'react';
import { showToast } from '@/lib/toast';
import { requestTextDecision } from '@/stores/textWarningStore';
import { ApiError } from './ApiError';
import { showError } from './errorMessage';

/** Spread into the body of an operation that can hold flagged text for staff. */
export interface TextOptions {
  sendAnyway?: true;
}

interface ActionOptions<Input, Result> {
  /** Key prefixes of the queries to refetch after a success. */
  invalidates?: QueryKey[];
  successMessage?: string;
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Return `true` when the error is shown in place; otherwise it is shown as a toast. */
  onError?: (error: Error, input: Input) => boolean | void;
}

const isTextRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.code.startsWith('text_');

/** Refuses while offline. When the text check objects, prompts the author and can send again. */
export async function sendCheckedRequest<Result>(
  send: (textOptions: TextOptions) => Promise<Result>,
): Promise<Result> {
  if (!onlineManager.isOnline())
    throw new ApiError(0, { code: 'offline', message: 'The device is offline' });
  try {
    return await send({});
  } catch (error) {
    if (isTextRefusal(error) && (await requestTextDecision(error)) === 'send')
      return send({ sendAnyway: true });
    throw error;
  }
}

/** A write to the server. `run` ignores a second call while the first is in progress. */
export function useAction<Input = void, Result = unknown>(
  send: (input: Input, textOptions: TextOptions) => Promise<Result>,
  options: ActionOptions<Input, Result> = {},
) {
  const queryClient = useQueryClient();
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => sendCheckedRequest((textOptions) => send(input, textOptions)),
    async onSuccess(result, input) {
      options.invalidates?.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
      if (options.successMessage) showToast({ message: options.successMessage });
      await options.onSuccess?.(result, input);
    },
    onError(error, input) {
      if (options.onError?.(error, input) !== true && !isTextRefusal(error)) showError(error);
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(input);
  }

  return {
    run,
    isPending: mutation.isPending,
    input: mutation.variables,
    error: mutation.error,
    reset: mutation.reset,
  };
}
