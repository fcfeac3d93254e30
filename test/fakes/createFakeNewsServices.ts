export function createFakeNewsServices() {
  return {};
}
