import { NotoSansEthiopic_400Regular } from '@expo-google-fonts/noto-sans-ethiopic/400Regular';
import { Asset } from 'expo-asset';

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

/** A phone has an Ethiopic font, and the computer that opens the preview's documents may not. */
async function buildFontStyle(): Promise<string> {
  const response = await fetch(Asset.fromModule(NotoSansEthiopic_400Regular).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return `<style>@font-face { font-family: 'Noto Sans Ethiopic'; src: url(data:font/ttf;base64,${base64}); }</style>`;
}

// Fetched at launch, since documents are created while the preview is offline.
const fontStyle = buildFontStyle();

export const print: PrintAdapter = {
  // A page cannot render a PDF, so the preview yields the HTML itself.
  createPdf: async ({ name, html }) =>
    files.writeFile({
      name: `${name}.html`,
      mimeType: 'text/html;charset=utf-8',
      content: html + (await fontStyle),
    }),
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
