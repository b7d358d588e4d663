export function createFakePrintingServices() {
  return {};
}
