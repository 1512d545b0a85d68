import type { FilesAdapter, LocalFile, PrintAdapter, ShareAdapter } from '@/platform/adapters';

import { previewControls } from './previewControls';

const objectUrls = new Set<string>();

function downloadFile({ uri, name }: LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const files: FilesAdapter = {
  async writeFile({ name, mimeType, content }) {
    const uri = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    objectUrls.add(uri);
    return { uri, name, mimeType };
  },
  async saveFile(file) {
    downloadFile(file);
    return true;
  },
  async deleteAllFiles() {
    objectUrls.forEach((uri) => URL.revokeObjectURL(uri));
    objectUrls.clear();
  },
};

export const print: PrintAdapter = {
  // A page cannot render a PDF, so the preview yields the HTML itself.
  createPdf: ({ name, html }) =>
    files.writeFile({ name: `${name}.html`, mimeType: 'text/html;charset=utf-8', content: html }),
  async printFile({ uri }) {
    window.open(uri);
  },
};

export const share: ShareAdapter = {
  shareFile: async (file) => downloadFile(file),
  async shareText(text) {
    previewControls.sharedTexts.push(text);
    window.prompt('Share sheet', text);
  },
};
