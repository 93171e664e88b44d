import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { Blank } from '@/components/state/Blank';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { backTo } from '@/navigation/navigate';

const strings = defineStrings({
  title: ['없는 페이지예요', 'There is no such page'],
  hint: ['주소가 맞는지 확인해 주세요.', 'Check that the address is right.'],
});

export function NotFound(): ReactElement {
  const t = useStrings(strings);
  return (
    <Screen>
      <Column fill style={{ justifyContent: 'center' }}>
        <Blank
          icon="compass-outline"
          title={t('title')}
          hint={t('hint')}
          action={{ label: useStrings(commonStrings)('toStart'), onPress: () => backTo('Home') }}
        />
      </Column>
    </Screen>
  );
}
