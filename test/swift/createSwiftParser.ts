import { readFileSync } from 'node:fs';
import { Language, Parser } from 'web-tree-sitter';

export async function createSwiftParser() {
  await Parser.init();
  const language = await Language.load(
    readFileSync(require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm')),
  );
  return new Parser().setLanguage(language);
}
