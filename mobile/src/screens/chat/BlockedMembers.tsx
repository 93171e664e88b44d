import { blockRoutes, type BlockedMember } from '@hanin/contract/blocks';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { toast } from '@/components/overlays/store';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { applyBlockChange } from '@/features/blocks/block-changes';
import { Avatar } from '@/features/members/Avatar';
import { useNameOf } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, usePagedApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';

const strings = defineStrings({
  title: ['차단한 회원', 'Blocked members'],
  unblock: ['차단 풀기', 'Unblock'],
  unblocked: [
    '차단을 풀었어요. 차단한 동안 상대가 보낸 메시지는 볼 수 없어요.',
    'Unblocked. Messages sent meanwhile will not arrive.',
  ],
  empty: ['차단한 회원이 없어요', 'You have not blocked anyone'],
  emptyHint: ['프로필이나 채팅방 메뉴에서 차단할 수 있어요.', 'You can block someone from their profile or a chat.'],
});

function BlockedRow({ member }: { member: BlockedMember }): ReactElement {
  const t = useStrings(strings);
  const nameOf = useNameOf();
  const ago = useDates().ago(member.blockedAt, useNow());
  const userId = member.id;
  const lifting = useAction(blockRoutes.unblock, {
    onDone() {
      applyBlockChange({ userId, blocked: false });
      toast(t('unblocked'));
    },
  });
  return (
    <Row gap="md">
      <Avatar member={member} />
      <Column fill>
        <Text as="label">{nameOf(member)}</Text>
        <Text as="detail" tone="muted">
          {ago}
        </Text>
      </Column>
      <Button
        kind="outline"
        needsServer
        label={t('unblock')}
        busy={lifting.isPending}
        onPress={() => lifting.mutate({ params: { userId } })}
      />
    </Row>
  );
}

export function BlockedMembers(): ReactElement {
  const t = useStrings(strings);
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <PagedList
        query={usePagedApi(blockRoutes.list, { query: {} })}
        renderItem={(member) => <BlockedRow member={member} />}
        empty={<Blank icon="ban-outline" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}
