import { setStringAsync } from 'expo-clipboard';
import { toast } from '@/services/toast';
import { defineStrings, stringsNow } from '@/i18n/strings';

const strings = defineStrings({ copied: ['링크를 복사했어요.', 'Link copied.'] });

export async function shareLink(_title: string, url: string): Promise<void> {
  toast((await setStringAsync(url)) ? stringsNow(strings)('copied') : url);
}
