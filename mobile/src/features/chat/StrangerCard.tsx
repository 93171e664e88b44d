import type { RoomDetail } from '@hanin/contract/chat';
import { DAY } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { blockStrings } from '@/features/blocks/block';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';

const strings = defineStrings({
  title: ['처음 대화하는 회원이에요', 'You have not talked before'],
  today: ['오늘 가입', 'Joined today'],
  days: ['가입 {count}일', 'Member for {count} days', 'Member for 1 day'],
  years: ['가입 {count}년', 'Member for {count} years', 'Member for 1 year'],
  none: ['함께한 모임 없음', 'No meetups in common'],
  shared: ['함께한 모임 {count}개: {titles}', '{count} meetups in common: {titles}', 'In common: {titles}'],
});

interface Props {
  stranger: NonNullable<RoomDetail['stranger']>;
  onBlock: () => void;
  onReport: () => void;
}

export function StrangerCard({ stranger: { memberSince, sharedMeetups }, onBlock, onReport }: Props): ReactElement {
  const t = useStrings(strings);
  const tBlock = useStrings(blockStrings);
  const tCommon = useStrings(commonStrings);
  const days = Math.floor((useNow() - Date.parse(memberSince)) / DAY);
  const age =
    days < 1 ? t('today') : days < 365 ? t('days', { count: days }) : t('years', { count: Math.floor(days / 365) });
  const count = sharedMeetups.length;
  return (
    <Card>
      <Column>
        <Text as="label">{t('title')}</Text>
        <Text as="detail" tone="muted" numberOfLines={2}>
          {age} · {count === 0 ? t('none') : t('shared', { count, titles: sharedMeetups.join(', ') })}
        </Text>
      </Column>
      <Row>
        <Button fill needsServer kind="outline" label={tBlock('block')} onPress={onBlock} />
        <Button fill needsServer kind="outline" label={tCommon('report')} onPress={onReport} />
      </Row>
    </Card>
  );
}
