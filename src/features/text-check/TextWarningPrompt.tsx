import { getErrorMessage } from '@/api/errorMessage';
import { Sheet } from '@/components/ui/Sheet';
import { resolveTextDecision, useTextWarningStore } from '@/stores/textWarningStore';

export function TextWarningPrompt() {
  const request = useTextWarningStore((state) => state.request);
  return (
    <Sheet
      isOpen={request !== null}
      onClose={() => resolveTextDecision('edit')}
      title={request ? getErrorMessage(request.error) : undefined}
    />
  );
}
