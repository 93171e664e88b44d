import { foldForSearch, searchWords } from '@hanin/contract/search-words';
import { and, sql, type SQL } from 'drizzle-orm';
import { index, text, type IndexBuilder, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

// Trigram indexes cannot serve two-syllable words such as 등산, so a row stores its pairs of characters.

export const searchColumns = { searchText: text().notNull(), searchPairs: text().array().notNull() };

type SearchColumns = Record<'id' | 'regionId' | keyof typeof searchColumns, PgColumn>;
export type Searchable = PgTable & SearchColumns;

/** The region's id is indexed with the pairs, so that a search does not read matches from other regions. */
export const searchKeys = (table: SearchColumns): SQL => sql`(${table.searchPairs} || ${table.regionId})`;

export function searchIndex(name: string, table: SearchColumns): IndexBuilder {
  return index(name).using('gin', searchKeys(table)).with({ fastupdate: false });
}

/** Every two neighbouring characters of a folded text, once each. */
export function pairsOf(folded: string): string[] {
  const characters = [...folded];
  return [...new Set(characters.slice(1).map((character, index) => `${characters[index]}${character}`))];
}

/** The search columns of a row. Spacing is dropped, so 맛집탐방 finds 맛집 탐방. Pass public text only. */
export function searchFields(...texts: string[]): { searchText: string; searchPairs: string[] } {
  const folded = texts.map(foldForSearch);
  return { searchText: folded.join('\n'), searchPairs: [...new Set(folded.flatMap(pairsOf))] };
}

/** The row holds every word of `searchValues`. */
export function hasWords(table: Searchable): SQL {
  return sql`${table.searchText} like all (${sql.placeholder('searchPatterns')}::text[])`;
}

/** The same rows as `hasWords`, found through the search index. */
export function inSearchIndex(table: Searchable, indexedIf?: SQL): SQL {
  const hasKeys = sql`${searchKeys(table)} @> ${sql.placeholder('searchKeys')}::text[]`;
  return sql`${table.id} = any(array(select ${table.id} from ${table} where ${and(hasKeys, indexedIf, hasWords(table))}))`;
}

export function searchValues(query = '', regionId?: string): { searchKeys: string[]; searchPatterns: string[] } {
  const words = searchWords(query);
  return {
    searchKeys: words.flatMap(pairsOf).concat(regionId ?? []),
    searchPatterns: words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`),
  };
}
