import { destinationRoutes, PLAN_LIMITS } from '@hanin/contract/plans';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { deleteItem, editItem } from '@/components/overlays/menu-items';
import { MenuButton } from '@/components/overlays/MenuButton';
import { Text } from '@/components/Text';
import { IconTile } from '@/components/Tiles';
import { useMe } from '@/features/members/me';
import { useRegionFinder } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { PLAN_RESOURCES, useArrival } from './queries';
import { planStrings } from './strings';
import { useMoveLabel } from './wording';

const strings = defineStrings({
  menu: ['{city} 이주 메뉴', 'Menu for the move to {city}'],
  deleteTitle: ['{city} 이주 계획을 삭제할까요?', 'Give up {city} as a destination?'],
  deleteEffect: [
    '준비할 일에 해 둔 표시는 지워지고, 저장한 글은 남아요.',
    'Its checklist is cleared. You keep what you saved.',
  ],
});

export function DestinationList(): ReactElement {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const moveLabel = useMoveLabel();
  const findRegion = useRegionFinder();
  const arrive = useArrival();
  const { destinations, homeLockedUntil } = useMe();
  const remove = useAction(destinationRoutes.remove, { refresh: PLAN_RESOURCES });
  const compare = { label: tPlan('compare'), onPress: () => push('CompareCities') };
  return (
    <Section title={tPlan('destinations')} action={destinations.length > 0 ? compare : undefined}>
      <Column>
        {destinations.map((destination) => {
          const { regionId } = destination;
          const city = findRegion(regionId)?.name ?? '';
          const edit = (): void => push('DestinationForm', { regionId });
          const question = { title: t('deleteTitle', { city }), message: t('deleteEffect') };
          return (
            <HairlineRow
              key={regionId}
              start={<IconTile name="map-outline" />}
              title={city}
              detail={moveLabel(destination)}
              end={
                <MenuButton
                  quiet
                  label={t('menu', { city })}
                  items={[
                    editItem(edit),
                    !homeLockedUntil && {
                      label: tPlan('arrived'),
                      icon: 'flag-outline',
                      onPress: () => arrive(regionId),
                    },
                    deleteItem(() => remove.mutate({ params: { regionId } }), question),
                  ]}
                />
              }
              onPress={edit}
            />
          );
        })}
        {destinations.length < PLAN_LIMITS.destinations && (
          <ListRow
            icon="add"
            tone="accent"
            label={tPlan('addDestination')}
            end={null}
            onPress={() => push('DestinationForm')}
          />
        )}
      </Column>
      <Text as="detail" tone="muted">
        {tPlan('destinationHint')}
      </Text>
    </Section>
  );
}
