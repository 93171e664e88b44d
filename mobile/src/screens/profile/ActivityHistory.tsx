import { ACTIVITY_KINDS, profileRoutes } from '@hanin/contract/profiles';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Segments } from '@/components/Segments';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { ActivityRow } from '@/features/profiles/ActivityRow';
import { profileStrings } from '@/features/profiles/strings';
import { useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useParams, useSetParams } from '@/navigation/params';

export function ActivityHistory(): ReactElement {
  const t = useStrings(profileStrings);
  const params = useParams<'ActivityHistory'>();
  const setParams = useSetParams<'ActivityHistory'>();
  const kind = ACTIVITY_KINDS.find((each) => each === params.kind) ?? 'hosted';
  return (
    <Screen header={<TitleBar title={t('activity')} />}>
      <Segments values={ACTIVITY_KINDS} value={kind} labelOf={t} onChange={(next) => setParams({ kind: next })} />
      <PagedList
        flush
        query={usePagedApi(profileRoutes.activity, { params: { id: params.id }, query: { kind } })}
        renderItem={(activity) => <ActivityRow activity={activity} />}
        empty={<Blank icon="time-outline" title={t('noActivity')} hint={t('pastOnly')} />}
      />
    </Screen>
  );
}
