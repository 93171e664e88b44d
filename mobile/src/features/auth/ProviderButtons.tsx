import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout/Stack';
import { toast } from '@/components/overlays/store';
import { messageOf } from '@/services/api';
import { useIsOnline } from '@/services/connectivity';
import { AppleButton } from './AppleButton';
import { BrandButton } from './BrandButton';
import { useServerConfig } from './config';
import { startSocialSignIn } from './social';

/** A button for each provider that the operator has set up. */
export function ProviderButtons(): ReactElement | null {
  const providers = useServerConfig().data?.providers ?? [];
  const isOnline = useIsOnline();
  const start = useMutation({ mutationFn: startSocialSignIn, onError: (error) => toast(messageOf(error)) });
  if (providers.length === 0) return null;
  return (
    <Column gap="sm">
      {providers.map((provider) => {
        const ProviderButton = provider === 'apple' ? AppleButton : BrandButton;
        return (
          <ProviderButton
            key={provider}
            provider={provider}
            busy={start.isPending && start.variables === provider}
            disabled={start.isPending || !isOnline}
            onPress={() => start.mutate(provider)}
          />
        );
      })}
    </Column>
  );
}
