import type { DocumentServices } from '../../services/documents';

export const documentServices: DocumentServices = {};
