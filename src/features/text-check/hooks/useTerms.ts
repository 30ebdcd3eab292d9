import { useQuery } from '@tanstack/react-query';
import type { TextTermKind } from '@/api/generated/api.schemas';
import { listTextTerms, previewTextCheck } from '@/api/generated/text-check';
import { usePagedQuery } from '@/api/usePagedQuery';

export const termKeys = {
  all: ['terms'] as const,
  list: (kind: TextTermKind) => ['terms', 'list', kind] as const,
  preview: (text: string) => ['terms', 'preview', text] as const,
};

export function useTerms(kind: TextTermKind) {
  return usePagedQuery(termKeys.list(kind), (cursor) => listTextTerms({ kind, cursor }));
}

export function useTextPreview(text: string) {
  return useQuery({ queryKey: termKeys.preview(text), queryFn: () => previewTextCheck({ text }) });
}
