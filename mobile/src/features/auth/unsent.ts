import { confirm } from '@/components/overlays/store';
import { settingsStrings } from '@/features/settings/strings';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { memberStorage } from '@/services/member-storage';

const strings = defineStrings({
  title: ['아직 보내지 않은 내용이 있어요', 'You have unsent writing'],
  message: [
    '로그아웃하면 작성 중인 글과 보내지 못한 메시지가 이 기기에서 지워져요.',
    'Signing out removes your drafts and unsent messages from this device.',
  ],
});

/** Asks first if signing out would lose something that the member wrote. */
export async function confirmSignOut(): Promise<boolean> {
  if (['draft/', 'chat-draft/', 'outbox/'].every((prefix) => memberStorage.list(prefix).length === 0)) return true;
  const t = stringsNow(strings);
  const confirmLabel = stringsNow(settingsStrings)('signOut');
  return confirm({ title: t('title'), message: t('message'), confirmLabel, danger: true });
}
