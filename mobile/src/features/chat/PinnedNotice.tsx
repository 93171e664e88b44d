import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { LinkedText } from '@/components/LinkedText';
import { Sheet } from '@/components/overlays/Sheet';
import { useStrings } from '@/i18n/strings';
import { useParams, useSetParams } from '@/navigation/params';
import { RoomBar } from './RoomBar';
import { chatStrings } from './wording';

/** The whole notice is open while the address has `notice`, which is how a notification leads to it. */
export function PinnedNotice({ text, onJump }: { text: string; onJump: (() => void) | undefined }): ReactElement {
  const t = useStrings(chatStrings);
  const { notice } = useParams<'ChatRoom'>();
  const setParams = useSetParams<'ChatRoom'>();
  const close = (): void => setParams({ notice: undefined });
  function jump(): void {
    close();
    onJump?.();
  }
  return (
    <>
      <RoomBar icon="megaphone-outline" label={t('notice')} text={text} onPress={() => setParams({ notice: '1' })} />
      {!!notice && (
        <Sheet title={t('notice')} onClose={close}>
          <ScrollView>
            <LinkedText selectable text={text} closeSheet={close} />
          </ScrollView>
          {onJump && <Button kind="outline" label={t('showInChat')} onPress={jump} />}
        </Sheet>
      )}
    </>
  );
}
