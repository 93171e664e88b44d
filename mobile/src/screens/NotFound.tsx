import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/state/EmptyState';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({
  title: ['없는 페이지예요', 'There is no such page'],
  home: ['처음으로', 'Go to the start'],
});

export function NotFound(): ReactElement {
  const t = useStrings(strings);
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('title')}
        action={{ label: t('home'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
