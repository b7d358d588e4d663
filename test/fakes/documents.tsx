export function createFakeDocumentServices() {
  return {};
}
