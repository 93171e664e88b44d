import { chatRoutes, DELETE_WITHIN_MS, type Message } from '@hanin/contract/chat';
import { setStringAsync } from 'expo-clipboard';
import { confirm, openMenu, toast } from '@/components/overlays/store';
import { safetyItems } from '@/features/safety/report';
import { commonStrings } from '@/i18n/common';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { api } from '@/services/api';
import { attempt } from './attempt';

const strings = defineStrings({
  reply: ['답장', 'Reply'],
  copy: ['복사', 'Copy'],
  copied: ['복사했어요.', 'Copied.'],
  delete: ['모두에게서 삭제', 'Delete for everyone'],
  askDelete: ['모두에게서 삭제할까요?', 'Delete for everyone?'],
});

export function openMessageMenu(message: Message, readerId: string, onReply: () => void): void {
  const t = stringsNow(strings);
  const { id, text, sender, createdAt } = message;
  const isOwn = sender?.id === readerId;
  openMenu(
    [
      { label: t('reply'), icon: 'arrow-undo-outline', onPress: onReply },
      !!text && {
        label: t('copy'),
        icon: 'copy-outline',
        onPress: () =>
          void setStringAsync(text).then((isCopied) =>
            toast(isCopied ? t('copied') : stringsNow(commonStrings)('failed')),
          ),
      },
      isOwn &&
        Date.now() - Date.parse(createdAt) < DELETE_WITHIN_MS && {
          label: t('delete'),
          icon: 'trash-outline',
          danger: true,
          onPress: attempt(async () => {
            if (
              await confirm({ title: t('askDelete'), confirmLabel: stringsNow(commonStrings)('delete'), danger: true })
            )
              await api(chatRoutes.deleteMessage, { params: { id } });
          }),
        },
      ...(sender ? safetyItems({ targetType: 'message', targetId: id, author: sender }) : []),
    ],
    stringsNow(commonStrings)('message'),
  );
}
