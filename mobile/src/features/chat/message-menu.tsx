import { chatRoutes, DELETE_WITHIN_MS, type Message } from '@hanin/contract/chat';
import { pollRoutes } from '@hanin/contract/polls';
import { setStringAsync } from 'expo-clipboard';
import { closePopup, confirm, openMenu, toast, type MenuItem, type Question } from '@/components/overlays/store';
import { safetyItems } from '@/features/safety/report';
import { commonStrings } from '@/i18n/common';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { api } from '@/services/api';
import type { ChatClient } from './chat-client';
import { menuAction } from './menu-action';
import { isPollClosed } from './PollCard';
import { ReactionPicker } from './Reactions';
import { respond } from './respond';
import { roleOf, type RoomScope } from './room-context';
import { chatStrings } from './wording';

const strings = defineStrings({
  reply: ['답장', 'Reply'],
  copy: ['복사', 'Copy'],
  copied: ['복사했어요.', 'Copied.'],
  delete: ['모두에게서 삭제', 'Delete for everyone'],
  askDelete: ['모두에게서 삭제할까요?', 'Delete for everyone?'],
  closePoll: ['투표 마감', 'Close the poll'],
  askClosePoll: ['지금 투표를 마감할까요?', 'Close the poll now?'],
  takeDown: ['메시지 가리기', 'Take it down'],
  askTakeDown: ['모두에게서 가릴까요?', 'Take it down for everyone?'],
  takeDownEffect: [
    '되돌릴 수 없어요. 가린 뒤에도 신고할 수 있어요.',
    'This cannot be undone. It can still be reported.',
  ],
});

export function copyItem(text: string): MenuItem {
  const t = stringsNow(strings);
  return {
    label: t('copy'),
    icon: 'copy-outline',
    onPress: () =>
      void setStringAsync(text).then((isCopied) => toast(isCopied ? t('copied') : stringsNow(commonStrings)('failed'))),
  };
}

type Change = typeof chatRoutes.deleteMessage | typeof chatRoutes.takeDown | typeof pollRoutes.close;

export function openMessageMenu(client: ChatClient, message: Message, scope: RoomScope): void {
  const t = stringsNow(strings);
  const tCommon = stringsNow(commonStrings);
  const { id, text, sender, senderId, poll, createdAt } = message;
  const isOwn = senderId === client.userId;
  const canAct = scope.canWrite && message.state === 'shown';
  const myRole = roleOf(scope.organisers, client.userId);

  const askThen = (question: Question, route: Change): (() => void) =>
    menuAction(async () => {
      if (await confirm(question)) client.timelines.change(await api(route, { params: { id } }));
    });

  const picker = canAct && (
    <ReactionPicker message={message} onPick={(emoji) => closePopup(() => respond(client, id, { emoji }))} />
  );
  openMenu(
    [
      canAct && { label: t('reply'), icon: 'arrow-undo-outline', onPress: () => scope.reply(message) },
      !!text && copyItem(text),
      message.reactions.length > 0 && {
        label: stringsNow(chatStrings)('reactions'),
        icon: 'happy-outline',
        onPress: () => scope.showResponders(message, 'reactions'),
      },
      canAct &&
        poll &&
        !isPollClosed(poll, Date.now()) &&
        (isOwn || !!myRole) && {
          label: t('closePoll'),
          icon: 'stop-circle-outline',
          onPress: askThen({ title: t('askClosePoll'), confirmLabel: t('closePoll') }, pollRoutes.close),
        },
      isOwn &&
        Date.now() - Date.parse(createdAt) < DELETE_WITHIN_MS && {
          label: t('delete'),
          icon: 'trash-outline',
          danger: true,
          onPress: askThen(
            { title: t('askDelete'), confirmLabel: tCommon('delete'), danger: true },
            chatRoutes.deleteMessage,
          ),
        },
      canAct &&
        !isOwn &&
        !!myRole &&
        roleOf(scope.organisers, senderId) !== 'host' && {
          label: t('takeDown'),
          icon: 'eye-off-outline',
          danger: true,
          onPress: askThen(
            { title: t('askTakeDown'), message: t('takeDownEffect'), confirmLabel: t('takeDown'), danger: true },
            chatRoutes.takeDown,
          ),
        },
      ...(sender ? safetyItems({ targetType: 'message', targetId: id, author: sender }) : []),
    ],
    tCommon('message'),
    undefined,
    picker,
  );
}
