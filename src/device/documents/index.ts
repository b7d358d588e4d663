import type { DocumentServices } from '../../services/documents';
import { HtmlView } from './HtmlView';
import { images } from './images';
import { pdf } from './pdf';
import { sharing } from './sharing';

export const documentServices: DocumentServices = { HtmlView, images, pdf, sharing };
