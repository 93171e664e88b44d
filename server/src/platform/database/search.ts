import { foldText } from '@hanin/contract/text';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

// Trigram indexes cannot serve two-syllable words such as 등산. A searchable table instead has
// `searchText: text()` and `searchPairs: text().array()`, with a GIN index on the second.

function wordsOf(text: string): string[] {
  return text.split(/\s+/).map(foldText).filter(Boolean);
}

/** Every two neighbouring characters of a folded text, once each. */
export function pairsOf(folded: string): string[] {
  const characters = [...folded];
  return [...new Set(characters.slice(1).map((character, index) => `${characters[index]}${character}`))];
}

/** The search columns of a row. Spacing is dropped, so 맛집탐방 finds 맛집 탐방. Pass public text only. */
export function searchFields(...texts: string[]): { searchText: string; searchPairs: string[] } {
  const folded = texts.map(foldText);
  return { searchText: folded.join('\n'), searchPairs: [...new Set(folded.flatMap(pairsOf))] };
}

/** Rows that hold every word of the query. It takes `searchValues` as placeholders. */
export function matchesSearch(table: { searchText: SQLWrapper; searchPairs: SQLWrapper }): SQL {
  return sql`(${table.searchPairs} @> ${sql.placeholder('searchPairs')}::text[] and ${table.searchText} like all (${sql.placeholder('searchPatterns')}::text[]))`;
}

export function searchValues(query: string): { searchPairs: string[]; searchPatterns: string[] } {
  const words = wordsOf(query);
  return {
    searchPairs: words.flatMap(pairsOf),
    searchPatterns: words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`),
  };
}
