/** Markup that the report wrote itself, as against text. */
export class Html {
  constructor(readonly source: string) {}
}

type Part = Html | string | number | null | false | readonly Part[];

/** A parser would turn a bare carriage return into a line feed. */
const SPECIAL = /[&<>"'\r]/g;

function sourceOf(part: Part): string {
  if (part instanceof Html) return part.source;
  if (part === null || part === false) return '';
  if (typeof part === 'object') return part.map(sourceOf).join('');
  return String(part).replace(SPECIAL, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag: whatever is put in stays text, in an element or a quoted attribute, unless it is `Html`. */
export function tags(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(parts.reduce<string>((source, part, at) => source + sourceOf(part) + literals[at + 1], literals[0]));
}
