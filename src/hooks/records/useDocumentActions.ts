import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError, isApiError, NETWORK_UNREACHABLE } from '@/api/ApiError';
import { downloadReceipt } from '@/api/generated/sdk.gen';
import { useToast } from '@/components/ui';
import { useApiClient } from '@/hooks/useApiClient';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useLanguage } from '@/hooks/useLanguage';
import type { LocalFile } from '@/platform/adapters';
import { useAdapters } from '@/platform/AdaptersContext';
import { type OfflineCopy, renderCopyHtml } from '@/utils/records/renderCopyHtml';

export type DocumentAction = 'download' | 'share' | 'print';

export interface DocumentSource {
  /** Identifies the server's PDF. Called only while online. */
  resolveDocument(): Promise<{ receiptId: string; fileName: string }>;
  /** Returns null if the cache does not hold the document's figures. */
  buildCopy(): OfflineCopy | null;
}

export interface DocumentActionsState {
  runAction(action: DocumentAction): void;
  pendingAction: DocumentAction | undefined;
}

/** Downloads, shares or prints the server's PDF, or offline a copy. Reports failures in a toast. */
export function useDocumentActions(source: DocumentSource): DocumentActionsState {
  const { t } = useTranslation();
  const [language] = useLanguage();
  const client = useApiClient();
  const { files, print, share } = useAdapters();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  async function downloadPdf(): Promise<LocalFile> {
    const { receiptId, fileName } = await source.resolveDocument();
    const { data } = await downloadReceipt({
      client,
      path: { id: receiptId },
      query: { language },
      responseType: 'arraybuffer',
    });
    // The generated type assumes the default `responseType`.
    const content = new Uint8Array(data as unknown as ArrayBuffer);
    return files.writeFile({ name: fileName, mimeType: 'application/pdf', content });
  }

  async function prepareFile(): Promise<LocalFile> {
    try {
      if (onlineManager.isOnline()) return await downloadPdf();
    } catch (error) {
      if (!isApiError(error, NETWORK_UNREACHABLE)) throw error;
    }
    const copy = source.buildCopy();
    if (!copy) throw new ApiError(NETWORK_UNREACHABLE, null);
    return print.createPdf({ name: copy.fileName, html: renderCopyHtml(t, copy) });
  }

  async function deliverFile(action: DocumentAction): Promise<void> {
    const file = await prepareFile();
    if (action === 'share') return share.shareFile(file);
    if (action === 'print') return print.printFile(file);
    if (await files.saveFile(file)) showToast(t('receipts.saved', { name: file.name }));
  }

  const { mutate, isPending, variables } = useExclusiveMutation({
    mutationFn: deliverFile,
    onError: (error) =>
      showToast(isApiError(error) ? getErrorMessage(error) : t('receipts.documentFailed'), 'error'),
  });
  return {
    runAction: mutate,
    pendingAction: isPending ? variables : undefined,
  };
}
