import type { UseMutationResult } from '@tanstack/react-query';

import { exportData } from '@/api/generated/sdk.gen';
import { useApiClient } from '@/hooks/useApiClient';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import type { LocalFile } from '@/platform/adapters';
import { useAdapters } from '@/platform/AdaptersContext';
import { getToday } from '@/utils/dates';

/** Downloads the account's data to one file. Resolves to whether it was saved on the phone. */
export function useExportData(): UseMutationResult<boolean, Error, 'share' | 'save'> {
  const client = useApiClient();
  const { files, share } = useAdapters();

  async function downloadExport(): Promise<LocalFile> {
    const { data } = await exportData({ client });
    const content = JSON.stringify(data, null, 2);
    return files.writeFile({
      name: `zur-data-${getToday()}.json`,
      mimeType: 'application/json',
      content,
    });
  }

  return useExclusiveMutation({
    mutationFn: async (destination) => {
      const file = await downloadExport();
      if (destination === 'save') return files.saveFile(file);
      await share.shareFile(file);
      return false;
    },
  });
}
