export function PassportCard() {
  return null;
}
