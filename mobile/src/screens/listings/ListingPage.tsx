import { listingRoutes, type Listing } from '@hanin/contract/listings';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Divider } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { LinkedText } from '@/components/LinkedText';
import { Callout } from '@/components/Callout';
import { deleteItem, editItem } from '@/components/overlays/menu-items';
import { MenuButton } from '@/components/overlays/MenuButton';
import { Loaded, shownData } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { MessageButton } from '@/features/members/MessageButton';
import { LISTING_RESOURCES } from '@/features/listings/cache';
import { ListingTerms } from '@/features/listings/ListingTerms';
import { listingStrings } from '@/features/listings/strings';
import { PhotoStrip } from '@/features/media/PhotoStrip';
import { useMe } from '@/features/members/me';
import { MemberLine } from '@/features/members/MemberLine';
import { useRegion } from '@/features/regions/regions';
import { HiddenNotice } from '@/features/safety/HiddenNotice';
import { safetyItems } from '@/features/safety/report';
import { ScamWarnings } from '@/features/safety/ScamWarning';
import { SaveButton } from '@/features/saved/SaveButton';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, useApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { goBack, push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  messageSeller: ['판매자에게 메시지', 'Message seller'],
  messageAuthor: ['글쓴이에게 메시지', 'Message the poster'],
  jobs: ['채용 완료로 표시', 'Mark as filled'],
  secondhand: ['판매 완료로 표시', 'Mark as sold'],
  realEstate: ['거래 완료로 표시', 'Mark as taken'],
  reopen: ['완료 표시 취소', 'Reopen'],
});

interface Props {
  listing: Listing;
}

function ListingMenu({ listing: { id, author } }: Props): ReactElement {
  const isOwn = author.id === useMe().id;
  const remove = useAction(listingRoutes.remove, { refresh: LISTING_RESOURCES, onDone: goBack });
  return (
    <MenuButton
      items={[
        isOwn && editItem(() => push('EditListing', { id })),
        isOwn && deleteItem(() => remove.mutate({ params: { id } })),
        ...safetyItems({ targetType: 'listing', targetId: id, author }),
      ]}
    />
  );
}

function MainAction({ listing }: Props): ReactElement {
  const { id, author, board, state } = listing;
  const t = useStrings(strings);
  const isOwn = author.id === useMe().id;
  const update = useAction(listingRoutes.update, { refresh: LISTING_RESOURCES });
  const isActive = state === 'active';
  return isOwn ? (
    <Button
      kind="outline"
      label={t(isActive ? board : 'reopen')}
      needsServer
      busy={update.isPending}
      onPress={() => update.mutate({ params: { id }, body: { state: isActive ? 'closed' : 'active' } })}
    />
  ) : (
    <MessageButton
      item={listing}
      about={{ type: 'listing', id }}
      label={t(board === 'secondhand' ? 'messageSeller' : 'messageAuthor')}
    />
  );
}

function Details({ listing }: Props): ReactElement {
  const t = useStrings(listingStrings);
  const region = useRegion(listing.regionId);
  const age = useDates().ago(listing.createdAt, useNow());
  return (
    <Body>
      {listing.hidden && <HiddenNotice />}
      <PhotoStrip urls={listing.photoUrls} />
      <Column gap="xs">
        <Text as="kicker" tone="accent">
          {[t(listing.board), region?.name].filter(Boolean).join(' · ')}
        </Text>
        <Text as="headline" role="heading">
          {listing.title}
        </Text>
        <ListingTerms listing={listing} as="heading" />
      </Column>
      <Divider />
      <MemberLine member={listing.author} detail={age} />
      <Divider />
      {listing.board === 'realEstate' && <Callout tint="amber" icon="shield-outline" text={t('viewFirst')} />}
      <ScamWarnings authorId={listing.author.id} texts={[listing.title, listing.payText, listing.body]} />
      <LinkedText selectable text={listing.body} />
    </Body>
  );
}

export function ListingPage(): ReactElement {
  const { id } = useParams<'ListingPage'>();
  const query = useApi(listingRoutes.detail, { params: { id } });
  const shown = shownData(query);
  const actions = shown && (
    <>
      {!shown.hidden && <SaveButton type="listing" id={shown.id} />}
      <ListingMenu listing={shown} />
    </>
  );
  const footer = shown && (
    <BottomBar>
      <MainAction listing={shown} />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar actions={actions} />} footer={footer}>
      <Loaded query={query}>{(listing) => <Details listing={listing} />}</Loaded>
    </Screen>
  );
}
