declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.md' {
  const markdown: string;
  export default markdown;
}
