import type { ComponentType } from 'react';

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface FileMessage {
  file: SharedFile;
  subject: string;
  text: string;
}

export interface PdfRenderer {
  /** Renders `html` to an A4 file in the cache. Returns its URI. */
  createFile(html: string, fileName: string): Promise<string>;
  /** Opens the system's print preview, which can also save the file. */
  showPreview(uri: string): Promise<void>;
}

/** A `sendFileBy` method resolves with false when the device cannot send that way. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** `mobileNumber` has 10 digits. */
  sendFileByWhatsApp(mobileNumber: string, message: FileMessage): Promise<boolean>;
  sendFileBySms(mobileNumber: string, message: FileMessage): Promise<boolean>;
  /** `email` is '' when the user will type it. */
  sendFileByEmail(email: string, message: FileMessage): Promise<boolean>;
}

export type ImageSource = 'camera' | 'gallery';

export type ImagePickResult = { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' };

export interface ImageFormat {
  maxEdgePx: number;
  format: 'jpeg' | 'png';
}

export interface Images {
  pickImage(source: ImageSource): Promise<ImagePickResult>;
  /** Writes a copy whose longer edge is at most `maxEdgePx`. Returns the copy's URI. */
  shrinkImage(uri: string, format: ImageFormat): Promise<string>;
}

export interface HtmlViewProps {
  html: string;
  /** Read by screen readers. */
  label: string;
  isScrollable: boolean;
  onContentHeightChange(height: number): void;
}

export interface DocumentServices {
  /** Fills its parent with an HTML page that cannot navigate. */
  HtmlView: ComponentType<HtmlViewProps>;
  images: Images;
  pdf: PdfRenderer;
  sharing: Sharing;
}
