import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { choosePhotos } from './support/photos';

const MAGAZINE = '/community?pane=magazine';
const TITLE = '베를린에서 보내는 첫 겨울';
const BODY = [
  '## 도착하면 할 일',
  '**"안멜둥"**은 이사한 뒤 2주 안에 해요. [시청 안내](https://example.com/anmeldung)를 먼저 읽어 보세요.',
  '- 여권\n- 집주인 확인서',
  '> 예약은 아침 일찍 열려요.',
  '<b>HTML</b> [스크립트](javascript:alert(1)) ![다른 사이트 사진](https://example.com/a.png)',
].join('\n\n');

test('an editor drafts, previews and publishes, and only then can members read it', async ({ server, open }) => {
  const editor = await open(await server.member({ role: 'editor', nickname: '서아' }), MAGAZINE);
  await button(editor, '기사 쓰기').click();
  await field(editor, '제목').fill(TITLE);
  await field(editor, '본문').fill(BODY);
  await choosePhotos(editor, '본문에 사진 넣기');
  await expect(field(editor, '본문')).toHaveValue(/a\.png\)\n\n!\[\]\(\/media\/.*\.jpg\)/);
  await choosePhotos(editor, '사진 추가');
  await expect(button(editor, '사진 빼기')).toBeVisible();
  await snap(editor, 'article-form');
  await choice(editor, '미리보기').click();
  await expect(editor.getByRole('heading', { name: '도착하면 할 일' })).toBeVisible();
  await button(editor, '임시저장하기').click();
  await expect(button(editor, '발행하기')).toBeVisible();

  const reader = await open(await server.member(), new URL(editor.url()).pathname);
  await expect(text(reader, '찾을 수 없어요')).toBeVisible();
  await reader.goto('/articles');
  await expect(text(reader, '아직 이 도시의 기사가 없어요')).toBeVisible();
  await expect(button(reader, '기사 쓰기')).toBeHidden();

  await button(editor, '뒤로').click();
  await button(editor, /^매거진 편집/).click();
  await expect(text(editor, TITLE)).toBeVisible();
  await snap(editor, 'magazine-drafts');
  await text(editor, TITLE).click();
  await button(editor, '발행하기').click();
  await expect(button(editor, '발행하기')).toBeHidden();
  await button(editor, '뒤로').click();
  await expect(text(editor, '임시저장한 기사가 없어요')).toBeVisible();
  await tab(editor, '베를린에 발행').click();
  await expect(text(editor, TITLE)).toBeVisible();

  await reader.reload();
  await text(reader, TITLE).click();
  await expect(text(reader, /^"안멜둥"$/).last()).toHaveCSS('font-weight', '700');
  await expect(text(reader, '<b>HTML</b> [스크립트](javascript:alert(1))')).toBeVisible();
  await expect(reader.getByRole('link')).toHaveText(['시청 안내']);
  await expect(text(reader, '다른 사이트 사진')).toBeVisible();
  await expect(button(reader, '사진').locator('img[src*="/media/"]')).toHaveCount(2);
  await snap(reader, 'article');
  await button(reader, '사진').last().scrollIntoViewIfNeeded();
  await reader.emulateMedia({ colorScheme: 'dark' });
  await snap(reader, 'article-dark');
});
