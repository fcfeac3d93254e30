export function PassportFormScreen() {
  return null;
}
