import type { SyntheticEvent } from 'react';

import type { DocumentServices, HtmlViewProps, Images, Sharing } from '../../../src/services/documents';
import { files } from './files';
import { showToast } from './toast';

function HtmlView({ html, label, onContentHeightChange }: HtmlViewProps) {
  function observeHeight(event: SyntheticEvent<HTMLIFrameElement>) {
    const body = event.currentTarget.contentDocument?.body;
    if (body) new ResizeObserver(() => onContentHeightChange(body.offsetHeight)).observe(body);
  }
  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={observeHeight}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}

const images: Images = {
  async pickImage() {
    const file = await files.pickFile(['image/*']);
    return file ? { status: 'picked', uri: file.uri } : { status: 'cancelled' };
  },
  async shrinkImage(uri, { maxEdgePx, format }) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: `image/${format}` }));
  },
};

const openInNewTab = async (uri: string) => void window.open(uri);

async function reportMessage(channel: string, address: string, text: string): Promise<boolean> {
  showToast(`${channel} to ${address}: ${text}`);
  return true;
}

const sharing: Sharing = {
  async shareFile({ uri, fileName, mimeType }) {
    if (mimeType === 'application/pdf') return openInNewTab(uri);
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
  shareText: async (text) => showToast(`Share: ${text}`),
  sendFileByWhatsApp: (mobileNumber, { text }) => reportMessage('WhatsApp', mobileNumber, text),
  sendFileBySms: (mobileNumber, { text }) => reportMessage('SMS', mobileNumber, text),
  sendFileByEmail: (email, { text }) => reportMessage('E-mail', email, text),
};

/** A "PDF" is its HTML in a new tab, which the browser can print. */
export const documentServices: DocumentServices = {
  HtmlView,
  images,
  pdf: {
    createFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
    showPreview: openInNewTab,
  },
  sharing,
};
