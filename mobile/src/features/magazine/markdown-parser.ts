import { PHOTO_PATH } from '@hanin/contract/media';
import type Parser from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import { MarkdownIt } from 'react-native-markdown-display';

export const OUTSIDE_ADDRESS = /^(https?:\/\/|tel:|mailto:)/i;

/**
 * CommonMark leaves the asterisks of `**주의:**3일` as text, for the colon inside them.
 * Here only a space does that, and the same goes for `~~`.
 */
function boldBesidePunctuation(parser: Parser): void {
  parser.inline.State = class extends parser.inline.State {
    scanDelims(start: number, canSplitWord: boolean): { can_open: boolean; can_close: boolean; length: number } {
      const run = super.scanDelims(start, canSplitWord);
      if (this.src[start] === '_' || run.length < 2) return run;
      const isText = (at: number): boolean => at < this.posMax && /\S/.test(this.src[at] ?? '');
      // Tildes after a Korean word draw it out (안녕하세요~~^^), and strike nothing through.
      const isDrawnOut = /^[가-힣ㄱ-ㅣ!^]~+[^\d~]/.test(this.src.slice(start - 1, start + run.length + 1));
      // Asterisks before a comma mask a name, as in 김**, 이**.
      const isMask = this.src[start + run.length] === ',';
      return { ...run, can_open: isText(start + run.length) && !isDrawnOut && !isMask, can_close: isText(start - 1) };
    }
  };
}

/** `2027. 3. 1.` and `3. 1.` are dates, and not numbered lists. A list needs a plain space, so they get a no-break one. */
function datesAreNotLists(parser: Parser): void {
  parser.core.ruler.before('block', 'dates', (state) => {
    state.src = state.src.replace(
      /\b((?:19|20)\d\d\.(?= +\d)|\d\d?\.(?= +\d\d?(?:\.(?!\d)|\([월화수목금토일]\)))) +/g,
      '$1\u00a0',
    );
  });
}

// The first plugin closes emphasis before a Korean particle, as in *"인용"*은.
export const parser = MarkdownIt({ html: false }).use(cjkFriendly).use(boldBesidePunctuation).use(datesAreNotLists);
parser.validateLink = (url) => OUTSIDE_ADDRESS.test(url) || PHOTO_PATH.test(url);
