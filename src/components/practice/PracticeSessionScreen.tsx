export function PracticeSessionScreen() {
  return null;
}
