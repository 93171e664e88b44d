import { ALBUM_LIMIT } from '@hanin/contract/chat';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { openMenu } from '@/components/overlays/store';
import { pickPhotos } from '@/features/media/pick-photos';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { useChatClient } from './ChatProvider';
import type { Outbox } from './outbox';
import { chatStrings } from './wording';

const strings = defineStrings({
  photo: ['사진 보내기', 'Send photos'],
  attach: ['사진·투표·정산', 'Photos, poll or bill'],
});

interface Props {
  /** The room, if it is a meetup's. Only those have polls and bills. */
  groupId: string | undefined;
  /** Queues a message that waits for its photos, and returns its client id. */
  onPicking: () => string;
  onPicked: () => void;
}

/** The album takes its place in the line before the picker has handed it over, so that no text overtakes it. */
async function sendPhotos(outbox: Outbox, { onPicking, onPicked }: Omit<Props, 'groupId'>): Promise<void> {
  let clientId: string | undefined;
  const queue = (): string => (clientId ??= onPicking());
  let photos: string[] = [];
  try {
    photos = await pickPhotos(ALBUM_LIMIT, queue);
  } finally {
    if (clientId || photos.length > 0) outbox.finishPicking(queue(), photos);
  }
  if (photos.length > 0) onPicked();
}

export function AttachButton({ groupId, ...steps }: Props): ReactElement {
  const t = useStrings(strings);
  const tChat = useStrings(chatStrings);
  const { outbox } = useChatClient();
  const onPhotos = (): void => void sendPhotos(outbox, steps);
  if (!groupId) return <IconButton icon="image-outline" label={t('photo')} onPress={onPhotos} />;
  const offer = (): void =>
    openMenu(
      [
        { label: t('photo'), icon: 'image-outline', onPress: onPhotos },
        { label: tChat('createPoll'), icon: 'stats-chart-outline', onPress: () => push('CreatePoll', { id: groupId }) },
        { label: tChat('splitBill'), icon: 'receipt-outline', onPress: () => push('SplitBill', { id: groupId }) },
      ],
      t('attach'),
    );
  return <IconButton icon="add-circle-outline" size={28} label={t('attach')} onPress={offer} />;
}
