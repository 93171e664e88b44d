import { STANDINGS } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Divider, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { ProviderButtons } from '@/features/auth/ProviderButtons';
import { authStrings } from '@/features/auth/strings';
import { StandingTag } from '@/features/members/StandingTag';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { corner } from '@/theme/metrics';
import appIcon from '../../../assets/images/icon.png';

const strings = defineStrings({
  tagline: ['어느 도시에 있든,\n오늘 만날 사람이 있어요', 'In any city, someone to meet today'],
  resident: ['퇴근 후 번개부터 매주 만나는 모임까지', 'From a dinner tonight to a weekly club'],
  traveller: ['머무는 동안 함께할 동행과 현지 소식', 'Company and local news during your stay'],
  planning: ['먼저 살아 본 사람에게 바로 묻기', 'Ask the people who already live there'],
  start: ['이메일로 시작하기', 'Start with email'],
  adults: ['만 18세 이상만 이용할 수 있어요.', 'For adults aged 18 and over.'],
});

export function Welcome(): ReactElement {
  const t = useStrings(strings);
  const footer = (
    <BottomBar>
      <Button label={t('start')} onPress={() => push('SignUp')} />
      <Button kind="outline" label={useStrings(authStrings)('signIn')} onPress={() => push('SignIn')} />
      <Text as="caption" tone="muted" center>
        {t('adults')}
      </Text>
    </BottomBar>
  );
  return (
    <Screen footer={footer}>
      <Body>
        <Column fill gap="lg" style={styles.middle}>
          <Row gap="md">
            <Image source={appIcon} aria-hidden style={styles.icon} />
            <Text as="title" tone="accent" fill>
              {useStrings(commonStrings)('appName')}
            </Text>
          </Row>
          <Text as="page" tone="accentStrong" role="heading">
            {t('tagline')}
          </Text>
          {STANDINGS.map((standing) => (
            <Column key={standing} gap="lg">
              <Divider />
              <Column gap="xs">
                <Row>
                  <StandingTag standing={standing} />
                </Row>
                <Text>{t(standing)}</Text>
              </Column>
            </Column>
          ))}
        </Column>
        <ProviderButtons />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 44, height: 44, borderRadius: corner.small },
  middle: { justifyContent: 'center', flexBasis: 'auto', flexShrink: 0 },
});
