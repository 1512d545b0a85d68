import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import type { PrintAdapter } from '@/platform/adapters';
import { PAGE_MARGIN_POINTS } from '@/utils/records/renderCopyHtml';

import { hasErrorCode } from './errors';
import { files } from './files';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Android takes the margins from the document's `@page` rule, and iOS only from this option. */
const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const print: PrintAdapter = {
  async createPdf({ name, html }) {
    const { uri } = await Print.printToFileAsync({ html, ...A4_SIZE_POINTS, margins: IOS_MARGINS });
    // expo-print picks a random name, outside the directory that sign-out deletes.
    const temporaryFile = new File(uri);
    const content = await temporaryFile.bytes();
    temporaryFile.delete();
    return files.writeFile({ name, mimeType: 'application/pdf', content });
  },

  async printFile({ uri }) {
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      // iOS rejects when the member closes the print dialog.
      if (!hasErrorCode(error, ['ERR_PRINT_INCOMPLETE'])) {
        throw error;
      }
    }
  },
};
