import { expect, test } from 'vitest';
import { matchesSearch, searchText, searchWords } from './search';

test.each([
  ['duong', 'Đường', true],
  ['sua', 'Sữa'.normalize('NFD'), true],
  ['SỮA', 'sua tuoi', true],
  ['lodz ol', 'Øl fra Łódź', true],
  ['tea black', 'Green tea', false],
])('searching %j in %j gives %s', (query, name, isFound) => {
  expect(matchesSearch(searchText(name), searchWords(query))).toBe(isFound);
});
