import { meetupErrors } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Blank } from '@/components/state/Blank';
import { commonStrings } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { goBack } from '@/navigation/navigate';

/** For a link to a host's screen that was passed on, or that outlived a hand-over. */
export function HostOnly(): ReactElement {
  const back = { label: useStrings(commonStrings)('back'), onPress: goBack };
  return <Blank icon="lock-closed-outline" title={meetupErrors.host_only[useLanguage()]} action={back} />;
}
