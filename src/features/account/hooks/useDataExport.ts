import { exportPersonalData } from '@/api/generated/account-deletion';
import { useAction } from '@/api/useAction';
import { useServices } from '@/services/ServicesContext';

export function useDataExport() {
  const { files } = useServices();
  return useAction(async () => {
    const json = JSON.stringify(await exportPersonalData(), null, 2);
    await files.shareTextFile(json, {
      fileName: 'footlight-data.json',
      mimeType: 'application/json',
    });
  });
}
