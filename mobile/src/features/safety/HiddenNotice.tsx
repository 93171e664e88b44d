import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({
  hidden: ['신고로 숨겨진 글이에요. 지금은 나에게만 보여요.', 'This was hidden after reports. Only you can see it.'],
});

export function HiddenNotice(): ReactElement {
  return <Callout tint="amber" icon="eye-off-outline" text={useStrings(strings)('hidden')} />;
}
