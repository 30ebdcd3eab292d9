import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '@/api/errorMessage';
import type { ReportCategory } from '@/api/generated/api.schemas';
import { hangUpCall } from '@/api/generated/live-calls';
import { createReport } from '@/api/generated/reports';
import { showToast } from '@/lib/toast';

export type CallExit = ReturnType<typeof useCallExit>;

/** Leaves the room at once, whether or not the server can be reached. */
export function useCallExit(slotId: string) {
  const { t } = useTranslation('liveCalls');
  const [exit, setExit] = useState<{ slotId: string; status: 'ending' | 'ended' }>();

  async function endCall(category?: ReportCategory) {
    setExit({ slotId, status: 'ending' });
    if (category) {
      await createReport({ targetType: 'call', targetId: slotId, category }).then(
        () => showToast({ message: t('safety.reported') }),
        showError,
      );
    }
    // Also ends a call whose report was refused. If it fails, the server sees a dropped connection.
    await hangUpCall(slotId).catch(() => undefined);
    setExit({ slotId, status: 'ended' });
  }

  return {
    status: exit?.slotId === slotId ? exit.status : undefined,
    hangUp: () => void endCall(),
    endAndReport: (category: ReportCategory) => void endCall(category),
  };
}
