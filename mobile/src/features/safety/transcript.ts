import { PAGE_SIZE } from '@hanin/contract/route';
import { safetyRoutes, type SavedLine } from '@hanin/contract/safety';
import { wallClock } from '@hanin/contract/time';
import { commonStrings } from '@/i18n/common';
import { DEVICE_ZONE } from '@/i18n/dates';
import { currentLanguage } from '@/i18n/language';
import { stringsNow } from '@/i18n/strings';
import { api } from '@/services/api';
import { saveFile } from '@/services/save-file';
import { SERVER_URL } from '@/services/server-url';

interface Person {
  id: string;
  nickname: string | null;
}

/** The police abroad may not read Korean, so the file's own words are in both languages. */
const WORDS = {
  title: '대화 기록 / Conversation record',
  service: '서비스 / Service',
  banned: '이용 정지된 회원 / Banned member',
  savedBy: '저장한 회원 / Saved by',
  zone: '시간대 / Time zone',
  photo: '사진 / Photo',
  lostPhoto: '사진이 남아 있지 않음 / Photo no longer available',
};

const STYLE =
  'body{font:15px/1.5 sans-serif;max-width:640px;margin:24px auto;padding:0 16px}' +
  'p{margin:4px 0;white-space:pre-wrap;overflow-wrap:anywhere}img{max-width:100%}' +
  'article{padding:8px 0;border-top:1px solid #ccc;break-inside:avoid}';

const escaped = (text: string): string => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
const paragraph = (text: string): string => `<p>${escaped(text)}</p>`;

/** A photo's address expires within two days, so the file holds the photo itself. */
async function embeddedPhoto(url: string): Promise<string> {
  const response = await fetch(SERVER_URL + url);
  if (response.status === 404) return paragraph(`[${WORDS.lostPhoto}]`);
  if (!response.ok) throw new Error(`A photo could not be fetched: ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return `<img alt="${WORDS.photo}" src="data:image/jpeg;base64,${base64}">`;
}

async function article({ text, photoUrls, sentAt }: SavedLine, { id, nickname }: Person): Promise<string> {
  const heading = `<b>${escaped(nickname ?? id)}</b> <time datetime="${sentAt}">${wallClock(sentAt, DEVICE_ZONE).replace('T', ' ')}</time>`;
  const photos = await Promise.all(photoUrls.map(embeddedPhoto));
  return `<article>${heading}${text ? paragraph(text) : ''}${photos.join('')}</article>`;
}

/** Hands the member their whole conversation with a banned member, as one file that any browser opens and prints. */
export async function saveTranscript(roomId: string, me: Person): Promise<void> {
  const read = (cursor?: string): ReturnType<typeof api<typeof safetyRoutes.savedConversation>> =>
    api(safetyRoutes.savedConversation, { params: { id: roomId }, query: { cursor, limit: PAGE_SIZE.max } });
  let page = await read();
  const lines = [...page.items];
  while (page.nextCursor) {
    page = await read(page.nextCursor);
    lines.push(...page.items);
  }

  const { member } = page;
  const parts = [
    `<!doctype html><html lang="${currentLanguage()}"><meta charset="utf-8">`,
    `<meta name="viewport" content="width=device-width"><title>${WORDS.title}</title><style>${STYLE}</style>`,
    `<h1>${WORDS.title}</h1>`,
    paragraph(`${WORDS.service}: ${stringsNow(commonStrings)('appName')} ${SERVER_URL}`),
    paragraph(`${WORDS.banned}: ${member.nickname ?? ''} (ID ${member.id})`),
    paragraph(`${WORDS.savedBy}: ${me.nickname ?? ''} (ID ${me.id})`),
    paragraph(`${WORDS.zone}: ${DEVICE_ZONE}`),
  ];
  for (const line of lines) parts.push(await article(line, line.isOwn ? me : member));
  await saveFile('conversation.html', 'text/html', parts.join('\n'));
}
