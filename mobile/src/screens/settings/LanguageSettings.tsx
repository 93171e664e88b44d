import { LANGUAGES } from '@hanin/contract/language';
import type { ReactElement } from 'react';
import { Body, Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { ListRow } from '@/components/ListRow';
import { settingsStrings } from '@/features/settings/strings';
import { chooseLanguage, useLanguageState } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';

export function LanguageSettings(): ReactElement {
  const t = useStrings(settingsStrings);
  const chosen = useLanguageState((state) => state.choice);
  return (
    <Screen header={<TitleBar title={t('language')} />}>
      <Body>
        <Column role="radiogroup" aria-label={t('language')}>
          {(['device', ...LANGUAGES] as const).map((choice) => (
            <ListRow
              key={choice}
              label={t(choice)}
              chosen={choice === chosen}
              onPress={() => void chooseLanguage(choice)}
            />
          ))}
        </Column>
      </Body>
    </Screen>
  );
}
