/** HTML source that `markup` inserts unchanged. */
export interface Markup {
  readonly source: string;
}

/** A string is always text. `false` and `null` render nothing. */
export type Content = Markup | string | false | null | Content[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function toSource(content: Content): string {
  if (content === false || content === null) return '';
  if (typeof content === 'string') return escapeText(content);
  return Array.isArray(content) ? content.map(toSource).join('') : content.source;
}

/** A template tag for HTML that escapes every interpolated string. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + toSource(contents[index] ?? null));
  return { source: parts.join('') };
}
