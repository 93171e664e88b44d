import * as z from 'zod';
import { defineErrors } from './errors';
import { Done, IdParams, pageOf, route } from './route';
import { text } from './text';

export const WORD_LIMIT = { min: 2, max: 30 } as const;
export const WORD_LIST_LIMIT = { min: 2, max: 1000, multiline: true } as const;
export const TRIED_SENTENCE_LIMIT = { min: 1, max: 500, multiline: true } as const;

/** A `spared` word contains a refused one innocently, as 시발점 does. */
export const WORD_KINDS = ['refused', 'spared'] as const;
export type WordKind = (typeof WORD_KINDS)[number];

export const wordFilterErrors = defineErrors({
  word_length: {
    status: 422,
    ko: '표현은 하나에 {min}~{max}자여야 해요: {word}',
    en: 'Each word needs {min} to {max} characters: {word}',
  },
  word_conflict: {
    status: 422,
    ko: '예외 표현 "{spared}" 때문에 "{refused}" 표현을 막을 수 없어요. 둘 중 하나만 목록에 둘 수 있어요.',
    en: 'The spared word "{spared}" would always let "{refused}" through. Only one of them can be listed.',
  },
});

const access = 'moderator';

export const wordFilterRoutes = {
  list: route({
    method: 'GET',
    path: '/moderation/words',
    access,
    summary: 'The word filter',
    response: pageOf(z.object({ id: z.string(), word: z.string(), kind: z.enum(WORD_KINDS) })),
  }),
  add: route({
    method: 'POST',
    path: '/moderation/words',
    access,
    summary: 'Add a word to the filter, or several separated by commas or lines',
    body: z.object({ word: text(WORD_LIST_LIMIT), kind: z.enum(WORD_KINDS) }),
    response: Done,
  }),
  remove: route({
    method: 'DELETE',
    path: '/moderation/words/:id',
    access,
    summary: 'Take a word off the filter',
    params: IdParams,
    response: Done,
  }),
  check: route({
    method: 'POST',
    path: '/moderation/words/check',
    access,
    summary: 'The refused words in a sentence. Nothing is stored.',
    body: z.object({ text: text(TRIED_SENTENCE_LIMIT) }),
    response: z.object({ matches: z.array(z.object({ word: z.string(), written: z.string() })) }),
  }),
};
