/** HTML that `markup` made. Anything else that is put into a page is taken for text. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = string | Markup | null | false | Part[];

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(render).join('');
  return part ? part.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`) : '';
}

/** A template tag that escapes every value put into it. */
export function markup(pieces: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(pieces.map((piece, index) => piece + render(parts[index] ?? null)).join(''));
}
