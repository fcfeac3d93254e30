import { readFileSync } from 'node:fs';
import { setFlagsFromString } from 'node:v8';
import { Language, Parser } from 'web-tree-sitter';

export async function createSwiftParser() {
  // Optimising this large grammar in the background keeps Jest's worker from exiting for seconds.
  setFlagsFromString('--liftoff-only');
  await Parser.init();
  const language = await Language.load(
    readFileSync(require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm')),
  );
  return new Parser().setLanguage(language);
}
