import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { scamsIn, type Scam } from './scam-cues';

const strings = defineStrings({
  exchange: [
    '개인 간 환전은 사기가 잦아요. 먼저 송금하지 마세요.',
    'Private currency exchange is often a scam. Never send money first.',
  ],
  deposit: [
    '직접 보기 전에는 돈이나 신분증을 보내지 마세요.',
    'Do not send money or ID before you have seen it in person.',
  ],
  job: ['고수익이나 비자를 약속하는 제안은 사기일 수 있어요.', 'Promises of high pay or a visa can be a scam.'],
  parcel: ['남의 짐을 대신 옮기면 범죄에 휘말릴 수 있어요.', "Carrying someone's parcel can make you part of a crime."],
  checkout: [
    '결제 링크로 이끌면 조심하세요. 인증번호는 알려 주지 마세요.',
    'Be wary of payment links. Never share a verification code.',
  ],
  account: [
    '계좌로 보낸 돈은 돌려받기 어려워요. 만나기 전에는 송금하지 마세요.',
    'A bank transfer is hard to get back. Do not pay before you have met.',
  ],
  messenger: [
    '다른 메신저로 옮기자고 하면 조심하세요. 사기에 자주 쓰이는 수법이에요.',
    'Be wary when asked to move to another messenger. Scams often start that way.',
  ],
  officials: [
    '공관이나 수사기관은 채팅으로 돈이나 개인정보를 요구하지 않아요.',
    'Officials never ask for money or personal details by chat.',
  ],
});

const MAX_WARNINGS = 2;

export function ScamWarning({ scam }: { scam: Scam }): ReactElement {
  return <Callout tint="amber" icon="shield-outline" text={useStrings(strings)(scam)} />;
}

/** Warnings for a listing, meetup or quick post. Its author sees none. */
export function ScamWarnings({
  authorId,
  texts,
}: {
  authorId: string;
  texts: (string | null | undefined)[];
}): ReactElement | null {
  if (useMe().id === authorId) return null;
  // A public post that names an embassy is most often news. Posing as one happens in chat.
  const scams = scamsIn(texts.join('\n')).filter((scam) => scam !== 'officials');
  return (
    <>
      {scams.slice(0, MAX_WARNINGS).map((scam) => (
        <ScamWarning key={scam} scam={scam} />
      ))}
    </>
  );
}
