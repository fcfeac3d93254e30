export function TripImportScreen() {
  return null;
}
