export function createFakePrintServices() {
  return {};
}
