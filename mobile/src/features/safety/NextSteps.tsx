import { CONSULAR_PHONE } from '@hanin/contract/safety';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/Button';
import { HairlineRow } from '@/components/HairlineRow';
import { Column } from '@/components/layout/Stack';
import { toast } from '@/components/overlays/store';
import { IconTile } from '@/components/Tiles';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({
  stop: ['더는 보내지 마세요', 'Send nothing more'],
  stopHow: [
    '환불에 수수료가 든다는 말, 돈을 찾아 주겠다는 연락도 같은 수법이에요.',
    'A fee for a refund, or an offer to get your money back, is the same scam again.',
  ],
  bank: ['바로 은행에 알리세요', 'Tell your bank now'],
  bankHow: [
    '송금한 은행에 지급정지나 송금 취소를 요청하세요. 빠를수록 돌려받기 쉬워요.',
    'Ask the bank that you paid from to stop or recall the payment. The sooner, the better the chance.',
  ],
  safe: ['지금 위험하면 현지 긴급 전화부터', 'In danger now? Call the local emergency number'],
  safeHow: [
    '한국과 유럽연합은 112, 미국과 캐나다는 911, 영국은 999, 일본은 110, 호주는 000이에요.',
    'It is 112 in Korea and the EU, 911 in the US and Canada, 999 in the UK, 110 in Japan and 000 in Australia.',
  ],
  away: ['답하거나 만나지 마세요', 'Do not reply or meet'],
  awayHow: ['믿을 만한 사람에게 무슨 일이 있었는지 알려 두세요.', 'Tell someone you trust what has happened.'],
  police: ['증거를 모아 경찰에 신고하세요', 'Keep the evidence and go to the police'],
  policeHow: [
    '다른 메신저의 대화도 지우지 말고 캡처해 두세요. 이 앱의 신고는 경찰 신고가 아니에요.',
    'Take screenshots in other messengers too, and delete nothing. A report in this app does not reach the police.',
  ],
  consul: ['영사콜센터 (24시간)', 'Consular call centre (24 hours)'],
  call: ['전화', 'Call'],
  cannotCall: ['이 기기에서는 전화를 걸 수 없어요. {phone}', 'This device cannot make calls. The number is {phone}.'],
});

const STEPS = {
  scam: [
    ['stop', 'hand-left-outline'],
    ['bank', 'card-outline'],
    ['police', 'document-text-outline'],
  ],
  harassment: [
    ['safe', 'alert-circle-outline'],
    ['away', 'hand-left-outline'],
    ['police', 'document-text-outline'],
  ],
} as const;

/** What a victim should do outside the app, most urgent first. */
export function NextSteps({ about }: { about: keyof typeof STEPS }): ReactElement {
  const t = useStrings(strings);
  const call = (): void =>
    void Linking.openURL(`tel:${CONSULAR_PHONE}`).catch(() => toast(t('cannotCall', { phone: CONSULAR_PHONE })));
  return (
    <Column>
      {STEPS[about].map(([step, icon]) => (
        <HairlineRow key={step} alignTop start={<IconTile name={icon} />} title={t(step)} detail={t(`${step}How`)} />
      ))}
      <HairlineRow
        start={<IconTile name="call-outline" />}
        title={t('consul')}
        detail={CONSULAR_PHONE}
        end={
          <Button small kind="outline" label={t('call')} spokenLabel={`${t('consul')} ${t('call')}`} onPress={call} />
        }
      />
    </Column>
  );
}
