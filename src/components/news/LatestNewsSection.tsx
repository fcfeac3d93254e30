export function LatestNewsSection() {
  return null;
}
