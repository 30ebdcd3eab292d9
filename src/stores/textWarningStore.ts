import { create } from 'zustand';
import type { ApiError } from '@/api/ApiError';

type TextDecision = 'send' | 'edit';

interface TextWarningRequest {
  /** A refusal whose code starts with `text_`. */
  error: ApiError;
  resolve: (decision: TextDecision) => void;
}

export const useTextWarningStore = create<{ request: TextWarningRequest | null }>(() => ({
  request: null,
}));

/** Opens `TextWarningPrompt` and resolves with the author's choice. */
export function requestTextDecision(error: ApiError): Promise<TextDecision> {
  useTextWarningStore.getState().request?.resolve('edit');
  return new Promise((resolve) => useTextWarningStore.setState({ request: { error, resolve } }));
}

export function resolveTextDecision(decision: TextDecision): void {
  useTextWarningStore.getState().request?.resolve(decision);
  useTextWarningStore.setState({ request: null });
}
