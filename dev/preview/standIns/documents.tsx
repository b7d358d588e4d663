import type { DocumentServices } from '../../../src/services/documents';

export const documentServices: DocumentServices = {};
