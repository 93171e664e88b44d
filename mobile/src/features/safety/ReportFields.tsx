import {
  REPORT_REASONS,
  SAFETY_LIMITS,
  type HeldSubject,
  type NewReport,
  type TargetInRoom,
} from '@hanin/contract/safety';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Callout } from '@/components/Callout';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { Toggle } from '@/components/form/Toggle';
import { ListRow } from '@/components/ListRow';
import { PhotosField } from '@/features/media/PhotoFields';
import { useMe } from '@/features/members/me';
import { useNameOf } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { Form } from '@/lib/forms';
import { useNow } from '@/lib/useNow';
import { Excerpt } from './Excerpt';
import { safetyStrings, useSafetyNames } from './strings';

const strings = defineStrings({
  reason: ['어떤 문제가 있나요?', 'What is wrong?'],
  harassment: ['협박, 욕설, 성희롱, 스토킹', 'Threats, abuse, sexual harassment, stalking'],
  spam: ['광고, 도배, 포교나 다단계 권유', 'Advertising, flooding, recruiting'],
  scam: ['선입금 요구, 환전 사기, 가짜 매물', 'Asking for money first, fake exchanges or listings'],
  inappropriate: ['음란물, 혐오 표현, 남의 개인정보', "Sexual content, hate, others' personal details"],
  underage: ['만 18세가 안 된 것 같아요', 'They seem to be under 18'],
  other: ['아래에 자세히 적어 주세요', 'Please explain below'],
  detail: ['자세한 내용 (선택)', 'Details (optional)'],
  session: ['모임에서 있었던 일인가요? (선택)', 'Did it happen at a meetup? (optional)'],
  screenshots: ['스크린샷 (선택)', 'Screenshots (optional)'],
  screenshotsHint: [
    '다른 메신저의 대화나 송금 내역도 좋아요. 운영팀만 봐요.',
    'Chats in another messenger or a payment receipt help too. Only moderators see them.',
  ],
  message: [
    '이 메시지와 앞뒤 5개가 운영팀에 함께 전달돼요. 1:1 대화의 메시지가 숨겨지면 상대방이 신고를 짐작할 수 있어요. 걱정되면 채팅방 메뉴에서 회원을 신고해 주세요.',
    'This message and five on each side go to the moderators. If a one-to-one message is hidden, its sender may guess who reported it. If that worries you, report the member from the menu of the chat instead.',
  ],
  user: [
    '이 회원과 나눈 최근 대화가 운영팀에 함께 전달돼요.',
    'Your recent messages with this member go to the moderators.',
  ],
  meetup: [
    '이 모임 채팅방의 최근 대화가 운영팀에 함께 전달돼요.',
    "The recent messages of this meetup's chat go to the moderators.",
  ],
});

interface Props {
  control: Form<NewReport>['control'];
  target: TargetInRoom;
  /** Undefined until the server has answered. The report can be sent without it. */
  subject: HeldSubject | undefined;
}

export function ReportFields({ control, target: { targetType, roomId }, subject }: Props): ReactElement {
  const t = useStrings(strings);
  const tSafety = useStrings(safetyStrings);
  const nameOf = useNameOf();
  const dates = useDates();
  const now = useNow();
  const { reasonName, targetName } = useSafetyNames();
  const mayUpload = !useMe().suspendedUntil;
  const reason = useController({ control, name: 'reason' });
  const session = useController({ control, name: 'sessionId' }).field;
  const bringsChat = targetType === 'message' || (!!roomId && (targetType === 'user' || targetType === 'meetup'));
  return (
    <>
      <Excerpt
        caption={
          subject ? tSafety('whose', { name: nameOf(subject), item: targetName(targetType) }) : targetName(targetType)
        }
        text={subject && subject.excerpt !== subject.nickname ? subject.excerpt : null}
      />
      <Labelled label={t('reason')} error={reason.fieldState.error?.message}>
        <View role="radiogroup" aria-label={t('reason')}>
          {REPORT_REASONS.map((each) => (
            <ListRow
              key={each}
              label={reasonName(each)}
              detail={t(each)}
              chosen={each === reason.field.value}
              onPress={() => reason.field.onChange(each)}
            />
          ))}
        </View>
      </Labelled>
      <TextField control={control} name="detail" label={t('detail')} limit={SAFETY_LIMITS.detail} />
      {mayUpload && (
        <PhotosField
          control={control}
          name="photoUrls"
          label={t('screenshots')}
          hint={t('screenshotsHint')}
          max={SAFETY_LIMITS.screenshots}
        />
      )}
      {!!subject?.sessions.length && (
        <Labelled label={t('session')}>
          {subject.sessions.map(({ id, title, at }) => (
            <Toggle
              key={id}
              label={`${title} · ${dates.ago(at, now)}`}
              value={id === session.value}
              onChange={(isOn) => session.onChange(isOn ? id : null)}
            />
          ))}
        </Labelled>
      )}
      {bringsChat && <Callout text={t(targetType)} />}
    </>
  );
}
