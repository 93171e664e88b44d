import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { useStrings } from '@/i18n/strings';
import { authStrings } from './strings';
import { useIsPasswordInDoubt } from './unanswered-password';

export function PasswordDoubtCallout(): ReactElement | null {
  const text = useStrings(authStrings)('tryNewPassword');
  return useIsPasswordInDoubt() ? <Callout tint="amber" icon="key-outline" text={text} /> : null;
}
