import type { CaseFile } from '@hanin/contract/moderation';
import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { Column, Divider } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useNameOf } from '@/features/members/strings';
import { Excerpt } from '@/features/safety/Excerpt';
import { useSafetyNames } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({
  reporter: [
    '신고자 {name} · 인정 {upheld}건 · 기각 {dismissed}건',
    'By {name} · {upheld} upheld · {dismissed} dismissed',
  ],
  opened: ['운영팀 {name} 님이 직접 열었어요', 'Opened by moderator {name}'],
  reported: ['신고된 메시지', 'Reported message'],
  then: ['당시 내용', 'As it was then'],
  now: ['지금 내용 · 신고 뒤에 고쳐졌어요', 'As it is now · edited after a report'],
  gone: ['원래 내용은 삭제됐거나 더는 볼 수 없어요.', 'The item has been deleted, or is no longer available.'],
  session: ['있었던 모임: {title} · {when}', 'At the meetup {title} · {when}'],
  screenshots: ['신고자가 올린 스크린샷', "The reporter's screenshots"],
});

type Report = CaseFile['reports'][number];

const contentOf = ({ snapshot, photoUrls, conversation }: Report): string =>
  JSON.stringify([snapshot, photoUrls, conversation]);

function Snapshot({ report: { snapshot, photoUrls, conversation } }: { report: Report }): ReactElement {
  const t = useStrings(strings);
  const nameOf = useNameOf();
  const dates = useDates();
  const hasItem = (!!snapshot || photoUrls.length > 0) && !conversation.some((line) => line.reported);
  return (
    <Column gap="xs">
      {hasItem && <Excerpt caption={t('then')} text={snapshot} photoUrls={photoUrls} />}
      {conversation.map((line, index) => (
        <Excerpt
          key={index}
          isMarked={line.reported}
          caption={[nameOf(line), dates.moment(line.sentAt), line.reported && t('reported')]
            .filter(Boolean)
            .join(' · ')}
          text={line.text}
          photoUrls={line.photoUrl ? [line.photoUrl] : []}
        />
      ))}
    </Column>
  );
}

function Statement({ report }: { report: Report }): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const { reasonName } = useSafetyNames();
  const { reporter, session, screenshotUrls } = report;
  const name = useNameOf()(reporter);
  const when = dates.moment(report.createdAt);
  return (
    <Column gap="xs">
      <Text as="label">{report.isOpening ? t('opened', { name }) : reasonName(report.reason)}</Text>
      {!!report.detail && <Text selectable>{report.detail}</Text>}
      {session && <Text as="detail">{t('session', { title: session.title, when: dates.moment(session.at) })}</Text>}
      <Text as="detail" tone="muted">
        {report.isOpening
          ? when
          : `${t('reporter', { name, upheld: reporter.upheld, dismissed: reporter.dismissed })} · ${when}`}
      </Text>
      {screenshotUrls.length > 0 && <Excerpt caption={t('screenshots')} text={null} photoUrls={screenshotUrls} />}
    </Column>
  );
}

/** A case's reports in order. A snapshot shows where it differs from the one before, and an edit right under the first. */
export function Evidence({ item: { reports, current } }: { item: CaseFile }): ReactElement {
  const t = useStrings(strings);
  return (
    <Column gap="md">
      {reports.map((report, index) => {
        const previous = reports[index - 1];
        return (
          <Column key={report.id} gap="sm">
            <Divider />
            <Statement report={report} />
            {(!previous || contentOf(previous) !== contentOf(report)) && <Snapshot report={report} />}
            {!previous && current?.isChanged && (
              <Excerpt isMarked caption={t('now')} text={current.text} photoUrls={current.photoUrls} />
            )}
            {!previous && !current && <Callout text={t('gone')} />}
          </Column>
        );
      })}
    </Column>
  );
}
