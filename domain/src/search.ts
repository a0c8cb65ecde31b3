/** Letters that Unicode does not split into a base letter and a mark. */
const PLAIN_FORMS: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đðłøıßæœς]/g, (letter) => PLAIN_FORMS[letter] ?? letter);
}

/** What a record is searched in: its fields without case or accents. */
export function searchText(...fields: (string | null | undefined)[]): string {
  return fold(fields.filter(Boolean).join(' '));
}

/** A record matches when its search text holds every one of these. */
export function searchWords(query: string): string[] {
  return fold(query).split(/\s+/).filter(Boolean);
}

export function matchesSearch(text: string, words: string[]): boolean {
  return words.every((word) => text.includes(word));
}
