export function formatBulletList(introduction: string, items: string[]): string {
  return [introduction, ...items.map((item) => `•  ${item}`)].join('\n');
}
