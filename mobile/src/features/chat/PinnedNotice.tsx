import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { LinkedText } from '@/components/LinkedText';
import { Sheet } from '@/components/overlays/Sheet';
import { defineStrings, useStrings } from '@/i18n/strings';
import { RoomBar } from './RoomBar';

const strings = defineStrings({ notice: ['공지', 'Notice'] });

export function PinnedNotice({ text }: { text: string }): ReactElement {
  const title = useStrings(strings)('notice');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoomBar icon="megaphone-outline" label={title} text={text} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ScrollView>
            <LinkedText text={text} closeSheet={() => setOpen(false)} />
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
