import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/services/toast';
import { defineStrings, stringsNow } from '@/i18n/strings';

const strings = defineStrings({
  copied: ['링크를 복사했어요.', 'Link copied.'],
  textCopied: ['복사했어요. 메신저에 붙여 넣어 보내세요.', 'Copied. Paste it into a message.'],
});

export async function shareLink(_title: string, url: string): Promise<void> {
  toast((await setStringAsync(url)) ? stringsNow(strings)('copied') : url);
}

/** Uses the browser's share sheet where there is one, and otherwise the clipboard. */
export async function shareText(text: string): Promise<void> {
  // Closing the sheet without sharing rejects too.
  if ('share' in navigator) await navigator.share({ text }).catch(() => undefined);
  else toast((await setStringAsync(text)) ? stringsNow(strings)('textCopied') : text);
}
