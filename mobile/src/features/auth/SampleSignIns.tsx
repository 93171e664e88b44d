import { authRoutes } from '@hanin/contract/auth';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { useServerConfig } from './config';
import { finishSignIn } from './sign-in';

const strings = defineStrings({
  heading: ['예시 회원으로 둘러보기', 'Look around as a sample member'],
  resident: ['거주민', 'Resident'],
  traveller: ['여행자', 'Traveller'],
  planner: ['이주 준비', 'Planning a move'],
  newcomer: ['조용한 도시', 'In a quiet city'],
  organiser: ['모임 호스트', 'Club host'],
  editor: ['에디터', 'Editor'],
  moderator: ['운영팀', 'Moderator'],
});

/** The demo's one-tap sign-ins. On any other server it shows nothing. */
export function SampleSignIns(): ReactElement | null {
  const t = useStrings(strings);
  const samples = useServerConfig().data?.sampleSignIns;
  const signIn = useAction(authRoutes.signIn, { onDone: (signedIn) => void finishSignIn(signedIn) });
  if (!samples) return null;
  return (
    <Column gap="xs">
      <Text as="kicker" tone="muted">
        {t('heading')}
      </Text>
      <ChipGroup>
        {samples.map(({ as, email, password }) => (
          <Chip key={as} label={t(as)} onPress={() => signIn.mutate({ body: { email, password } })} />
        ))}
      </ChipGroup>
    </Column>
  );
}
