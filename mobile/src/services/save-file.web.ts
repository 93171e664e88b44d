import { isInsideKakaoTalk, openOutsideKakaoTalk } from './kakaotalk';

function startDownload(name: string, href: string): void {
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

/** Hands a text file to the member, as a download. KakaoTalk cannot save one, so there the page moves to a browser. */
export async function saveFile(name: string, type: string, text: string): Promise<void> {
  if (isInsideKakaoTalk()) return openOutsideKakaoTalk(window.location.href);
  const href = URL.createObjectURL(new Blob([text], { type }));
  startDownload(name, href);
  URL.revokeObjectURL(href);
}

/** Has the browser download a file from our server. The path must work without a sign-in. */
export async function downloadFile(name: string, _type: string, path: string): Promise<void> {
  if (isInsideKakaoTalk()) openOutsideKakaoTalk(path);
  else startDownload(name, path);
}
