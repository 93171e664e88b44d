import { DAY } from '@hanin/contract/time';
import { POINTS, TRUST_WINDOWS, type TrustRecord } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { FieldScroller } from '@/components/layout/Keyboard';
import { Column } from '@/components/layout/Stack';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { IconTile } from '@/components/Tiles';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({
  participation: [
    '약속을 지키고 이웃을 도운 만큼 쌓여요. 미리 알리고 쉬면 내려가지 않아요.',
    'It grows as a member turns up and helps others. Skipping with notice costs nothing.',
  ],
  hosting: [
    '모임을 열고 좋은 평가를 받은 만큼 쌓여요. 0점 아래로는 내려가지 않아요.',
    'It grows as a member hosts meetups and is rated well. It never falls below 0.',
  ],
  rating: [
    '호스트로서 받은 별점의 평균이에요. 그 모임에 참가한 사람만, 끝난 뒤 {days}일 안에 한 번 평가할 수 있어요.',
    'The average of the stars received as a host. Only those who took part can rate a session, once, within {days} days.',
  ],
  attended: ['모임에 참석할 때마다', 'Each session attended'],
  helpfulAnswers: ['답변이 도움이 될 때마다', 'Each helpful answer'],
  noShows: ['말없이 빠질 때마다', 'Each no-show'],
  hosted: ['참가자와 모임을 마칠 때마다', 'Each session held with others'],
  ratingCount: ['별 {neutralStars}개를 기준으로 별 하나마다', 'Each star above or below {neutralStars} in a rating'],
  mine: ['내 기록 {count}회', 'Yours so far: {count}'],
});

export const SCORES = ['participation', 'hosting', 'rating'] as const;
export type Score = (typeof SCORES)[number];

const RULES = {
  participation: [
    { counts: 'attended', icon: 'people-outline', points: `+${POINTS.attended}` },
    { counts: 'helpfulAnswers', icon: 'chatbubble-ellipses-outline', points: `+${POINTS.helpful}` },
    { counts: 'noShows', icon: 'close-circle-outline', points: `−${POINTS.noShow}` },
  ],
  hosting: [
    { counts: 'hosted', icon: 'flag-outline', points: `+${POINTS.hosted}` },
    { counts: 'ratingCount', icon: 'star-outline', points: `±${POINTS.perStar}` },
  ],
  rating: [],
} as const;

interface Props {
  score: Score;
  title: string;
  /** On the member's own profile, how often each rule has applied to them. */
  record?: TrustRecord;
  onClose: () => void;
}

/** Explains how one of a profile's figures comes about. */
export function ScoreSheet({ score, title, record, onClose }: Props): ReactElement {
  const t = useStrings(strings);
  return (
    <Sheet title={title} onClose={onClose}>
      <FieldScroller>
        <Column gap="sm">
          <Text tone="muted">{t(score, { days: TRUST_WINDOWS.rating / DAY })}</Text>
          <Column>
            {RULES[score].map(({ counts, icon, points }) => (
              <HairlineRow
                key={counts}
                unlined
                start={<IconTile name={icon} />}
                title={t(counts, POINTS)}
                detail={record && t('mine', { count: record[counts] })}
                end={
                  <Text as="title" tone={counts === 'noShows' ? 'danger' : 'accentStrong'}>
                    {points}
                  </Text>
                }
              />
            ))}
          </Column>
        </Column>
      </FieldScroller>
    </Sheet>
  );
}
