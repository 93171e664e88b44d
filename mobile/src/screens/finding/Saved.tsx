import { typesWith, type TypeWith } from '@hanin/contract/content';
import { savedRoutes } from '@hanin/contract/saved';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { CommunityList } from '@/components/state/CommunityList';
import { ItemRow, KindChips } from '@/features/saved/ItemRow';
import { savedStrings } from '@/features/saved/SaveButton';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';

const strings = defineStrings({
  empty: ['아직 저장한 글이 없어요', 'Nothing saved yet'],
  noMatch: ['이 종류로 저장한 글이 없어요', 'Nothing of this kind is saved'],
  emptyHint: [
    '다시 보고 싶은 글에서 책갈피를 눌러 보세요. 나만 볼 수 있어요.',
    'Tap the bookmark on anything to keep it. Only you see this list.',
  ],
});

export function Saved(): ReactElement {
  const t = useStrings(strings);
  const [type, setType] = useState<TypeWith<'save'>>();
  const saved = usePagedApi(savedRoutes.list, { query: { type } });
  return (
    <Screen header={<TitleBar title={useStrings(savedStrings)('saved')} />}>
      <KindChips values={typesWith('save')} value={type} onChange={setType} />
      <CommunityList
        flush
        skeleton="avatarRows"
        query={saved}
        empty={{ icon: 'bookmark-outline', title: t(type ? 'noMatch' : 'empty'), hint: t('emptyHint') }}
        renderItem={(item) => <ItemRow item={item} />}
      />
    </Screen>
  );
}
