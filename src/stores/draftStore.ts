import { createUserStore } from './createUserStore';

const useDraftStore = createUserStore<{ drafts: Record<string, string> }>('drafts', { drafts: {} });

function setDraft(key: string, text: string): void {
  const { [key]: _previousText, ...drafts } = useDraftStore.getState().drafts;
  useDraftStore.setState({ drafts: text === '' ? drafts : { ...drafts, [key]: text } });
}

/** Like `useState('')`, but the text is kept until it is cleared or the user signs out. */
export function useDraft(key: string): [string, (text: string) => void] {
  return [useDraftStore((state) => state.drafts[key] ?? ''), (text) => setDraft(key, text)];
}
