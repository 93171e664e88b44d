import { welcomeSvg } from '@hanin/contract/drawings/welcome';
import { STANDINGS } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Drawing, Spot } from '@/components/Drawing';
import { HairlineRow } from '@/components/HairlineRow';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { ProviderButtons } from '@/features/auth/ProviderButtons';
import { SampleSignIns } from '@/features/auth/SampleSignIns';
import { authStrings } from '@/features/auth/strings';
import { memberStrings } from '@/features/members/strings';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { spacing } from '@/theme/metrics';
import { useScheme } from '@/theme/styles';

const strings = defineStrings({
  tagline: ['어느 도시에 있든,\n오늘 만날 사람이 있어요', 'In any city, someone to meet today'],
  resident: ['퇴근 후 번개부터 매주 만나는 모임까지', 'From a dinner tonight to a weekly club'],
  traveller: ['머무는 동안 함께할 동행과 현지 소식', 'Company and local news during your stay'],
  planning: ['먼저 살아 본 사람에게 바로 묻기', 'Ask the people who already live there'],
  start: ['이메일로 시작하기', 'Start with email'],
  adults: ['만 18세 이상만 이용할 수 있어요.', 'For adults aged 18 and over.'],
});

/** Shows what each of the three audiences gets from the app, before it asks for anything. */
export function Welcome(): ReactElement {
  const t = useStrings(strings);
  const tMember = useStrings(memberStrings);
  const footer = (
    <BottomBar>
      <Row>
        <Button kind="outline" label={useStrings(authStrings)('signIn')} onPress={() => push('SignIn')} />
        <Button fill label={t('start')} onPress={() => push('SignUp')} />
      </Row>
      <Text as="caption" tone="muted" center>
        {t('adults')}
      </Text>
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <Body>
        <View style={styles.edgeToEdge}>
          <Drawing svg={welcomeSvg(useScheme())} style={styles.picture} />
        </View>
        <Column gap="xs">
          <Text as="kicker" tone="accent">
            {useStrings(commonStrings)('appName')}
          </Text>
          <Text as="page" tone="accentStrong" role="heading">
            {t('tagline')}
          </Text>
        </Column>
        <SampleSignIns />
        <Column>
          {STANDINGS.map((standing) => (
            <HairlineRow
              key={standing}
              unlined
              start={<Spot name={standing} width={80} />}
              title={tMember(standing)}
              detail={t(standing)}
            />
          ))}
        </Column>
        <ProviderButtons />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginTop: -spacing.gutter, marginHorizontal: -spacing.gutter, marginBottom: spacing.sm },
  picture: { width: '100%', aspectRatio: 1.5 },
});
