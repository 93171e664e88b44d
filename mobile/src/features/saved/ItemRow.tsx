import { CONTENT_KINDS } from '@hanin/contract/content';
import type { ItemCard } from '@hanin/contract/saved';
import type { ReactElement } from 'react';
import { Chip, ChipStrip } from '@/components/Chip';
import { FilterChips } from '@/components/FilterChips';
import { HairlineRow } from '@/components/HairlineRow';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/Tiles';
import { commonStrings } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { openLink } from '@/navigation/navigate';
import { SaveButton } from './SaveButton';

const ICONS: Record<ItemCard['type'], IconName> = {
  meetup: 'people-outline',
  question: 'help-circle-outline',
  answer: 'chatbubble-ellipses-outline',
  post: 'megaphone-outline',
  listing: 'pricetags-outline',
  article: 'newspaper-outline',
  companion: 'airplane-outline',
};

/** An item of any kind, among search results or saved items. */
export function ItemRow({ item: { type, id, title, excerpt, link } }: { item: ItemCard }): ReactElement {
  return (
    <HairlineRow
      start={<IconTile name={ICONS[type]} />}
      kicker={CONTENT_KINDS[type].label[useLanguage()]}
      title={title}
      detail={excerpt}
      end={<SaveButton quiet type={type} id={id} />}
      onPress={() => openLink(link)}
    />
  );
}

interface KindChipsProps<Type> {
  values: readonly Type[];
  value: Type | undefined;
  onChange: (type: Type | undefined) => void;
}

export function KindChips<Type extends ItemCard['type']>(props: KindChipsProps<Type>): ReactElement {
  const language = useLanguage();
  return (
    <ChipStrip first>
      <Chip
        label={useStrings(commonStrings)('all')}
        selected={!props.value}
        onPress={() => props.onChange(undefined)}
      />
      <FilterChips {...props} labelOf={(type) => CONTENT_KINDS[type].label[language]} />
    </ChipStrip>
  );
}
