import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { PageHeader } from '@/components/layout/PageHeader';
import { Body, Screen } from '@/components/layout/Screen';
import { signOut } from '@/features/auth/session';
import { useMe } from '@/features/members/me';
import { MemberLine, useTrustSummary } from '@/features/members/MemberLine';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({ title: ['프로필', 'Profile'], signOut: ['로그아웃', 'Sign out'] });

export function OwnProfile(): ReactElement {
  const t = useStrings(strings);
  const me = useMe();
  return (
    <Screen header={<PageHeader title={t('title')} />}>
      <Body>
        <MemberLine member={me} detail={useTrustSummary()(me)} />
        <Button kind="outline" label={t('signOut')} onPress={() => void signOut()} />
      </Body>
    </Screen>
  );
}
