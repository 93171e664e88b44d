import type { Provider } from '@hanin/contract/social';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { Column } from '@/components/layout/Stack';
import { toast } from '@/components/overlays/store';
import { defineStrings, useStrings } from '@/i18n/strings';
import { messageOf } from '@/services/api';
import { useServerConfig } from './config';
import { startSocialSignIn } from './social';

const strings = defineStrings({
  kakao: ['카카오로 계속하기', 'Continue with Kakao'],
  naver: ['네이버로 계속하기', 'Continue with Naver'],
  google: ['Google로 계속하기', 'Continue with Google'],
  apple: ['Apple로 계속하기', 'Continue with Apple'],
});

const ICONS: Partial<Record<Provider, IconName>> = { kakao: 'chatbubble', google: 'logo-google', apple: 'logo-apple' };

/** A button for each provider that the operator has set up. */
export function ProviderButtons(): ReactElement | null {
  const t = useStrings(strings);
  const providers = useServerConfig().data?.providers ?? [];
  const start = useMutation({ mutationFn: startSocialSignIn, onError: (error) => toast(messageOf(error)) });
  if (providers.length === 0) return null;
  return (
    <Column gap="sm">
      {providers.map((provider) => (
        <Button
          key={provider}
          kind="outline"
          icon={ICONS[provider]}
          label={t(provider)}
          needsServer
          busy={start.isPending && start.variables === provider}
          disabled={start.isPending}
          onPress={() => start.mutate(provider)}
        />
      ))}
    </Column>
  );
}
