import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentSource } from '@/hooks/records/useDocumentActions';
import { useReceipt } from '@/hooks/records/useReceipt';
import { buildReceiptCopy } from '@/utils/records/buildReceiptCopy';

import { DocumentButtons } from './DocumentButtons';

interface DocumentActionsProps {
  receiptId: string;
  /** Adds Print, and makes Share the screen's main button. */
  isPrimary?: boolean;
}

/** Download and Share for a receipt. Mounting it caches the receipt for offline use. */
export function DocumentActions({
  receiptId,
  isPrimary = false,
}: DocumentActionsProps): ReactElement {
  const { t } = useTranslation();
  const receipt = useReceipt(receiptId).data;
  const source: DocumentSource = {
    resolveDocument: async () => ({ receiptId, fileName: `${receipt?.number ?? receiptId}.pdf` }),
    buildCopy: () => (receipt ? buildReceiptCopy(t, receipt) : null),
  };
  return <DocumentButtons source={source} isSecondary={!isPrimary} />;
}
