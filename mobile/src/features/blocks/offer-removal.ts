import { attendanceRoutes } from '@hanin/contract/attendances';
import { confirm, toast } from '@/components/overlays/store';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { api, messageOf } from '@/services/api';

const strings = defineStrings({
  title: ['내 모임에서도 내보낼까요?', 'Remove them from your meetups too?'],
  message: ['{name} 님이 참가 중인 내 모임: {titles}', '{name} attends: {titles}'],
  remove: ['내보내기', 'Remove'],
  keep: ['그대로 두기', 'Leave as is'],
});

/** After a block: asks a host whether to also take the member out of their meetups. */
export async function offerRemoval(member: { id: string; nickname: string | null }): Promise<void> {
  const t = stringsNow(strings);
  try {
    const { items } = await api(attendanceRoutes.hosted, { query: { userId: member.id } });
    const message = t('message', { name: member.nickname ?? '', titles: items.map(({ title }) => title).join(', ') });
    if (
      items.length === 0 ||
      !(await confirm({ title: t('title'), message, confirmLabel: t('remove'), cancelLabel: t('keep'), danger: true }))
    )
      return;
    for (const { id } of items) await api(attendanceRoutes.remove, { params: { id } });
  } catch (error) {
    toast(messageOf(error));
  }
}
