import { foldForSearch } from '@hanin/contract/search-words';
import { disassemble } from 'es-hangul';

/**
 * The form in which place names are compared. Hangul is taken apart into its letters, so that a half-typed
 * syllable (벨 on the way to 베를린) matches, and so that 보스톤 is only one letter away from 보스턴.
 */
export function placeKey(name: string): string {
  return name
    .split(/([ㄱ-ㅣ]+)/)
    .map((part, index) => disassemble(index % 2 === 0 ? foldForSearch(part) : part))
    .join('')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}
