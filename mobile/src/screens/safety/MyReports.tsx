import { safetyRoutes } from '@hanin/contract/safety';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useSafetyNames } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';

const strings = defineStrings({
  title: ['내 신고', 'My reports'],
  open: ['검토 중', 'Under review'],
  dismissed: ['위반 아님', 'No breach found'],
  actioned: ['조치 완료', 'Action taken'],
  empty: ['보낸 신고가 없어요', 'You have sent no reports'],
  emptyHint: [
    '불편한 일이 있으면 어느 화면에서든 메뉴에서 신고해 주세요.',
    "If something is wrong, choose Report in that screen's menu.",
  ],
});

const TINTS = { open: 'amber', dismissed: 'grey', actioned: 'green' } as const;

export function MyReports(): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const { reasonName, targetName } = useSafetyNames();
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <PagedList
        query={usePagedApi(safetyRoutes.myReports, { query: {} })}
        empty={<Blank icon="flag-outline" title={t('empty')} hint={t('emptyHint')} />}
        renderItem={({ targetType, reason, state, createdAt }) => (
          <Card>
            <Row>
              <Text as="label" fill>
                {targetName(targetType)} · {reasonName(reason)}
              </Text>
              <Tag label={t(state)} tint={TINTS[state]} />
            </Row>
            <Text as="detail" tone="muted">
              {dates.moment(createdAt)}
            </Text>
          </Card>
        )}
      />
    </Screen>
  );
}
