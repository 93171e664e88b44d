import { companionRoutes, type Activity, type Companion } from '@hanin/contract/companions';
import { MEETUP_LIMITS, type Category } from '@hanin/contract/meetups';
import { excerpt } from '@hanin/contract/text';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { IconButton } from '@/components/IconButton';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Divider, Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { LinkedText } from '@/components/LinkedText';
import { deleteItem, editItem } from '@/components/overlays/menu-items';
import { MenuButton } from '@/components/overlays/MenuButton';
import { shownData } from '@/components/state/Loaded';
import { PendingScreen } from '@/components/state/PendingScreen';
import { Text } from '@/components/Text';
import { OverlapTag, useAuthorFacts } from '@/features/companions/CompanionRow';
import { companionStrings } from '@/features/companions/strings';
import { useMe } from '@/features/members/me';
import { MemberLine } from '@/features/members/MemberLine';
import { MessageButton } from '@/features/members/MessageButton';
import { useDaysLabel } from '@/features/plans/wording';
import { useRegion } from '@/features/regions/regions';
import { HiddenNotice } from '@/features/safety/HiddenNotice';
import { safetyItems } from '@/features/safety/report';
import { ScamWarnings } from '@/features/safety/ScamWarning';
import { SaveButton } from '@/features/saved/SaveButton';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, useApi } from '@/lib/queries';
import { goBack, push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { shareLink } from '@/services/share';
import { sharedUrl } from '@/services/shared-url';

const strings = defineStrings({
  share: ['공유', 'Share'],
  message: ['메시지 보내기', 'Send a message'],
  makeMeetup: ['번개로 만들기', 'Turn into a one-off meetup'],
  seeMeetup: ['번개 보러 가기', 'See the meetup'],
  safety: [
    '처음에는 사람이 많은 곳에서 만나고, 숙소는 알려 주지 마세요. 돈을 먼저 보내 달라고 하면 신고해 주세요.',
    'Meet somewhere busy first, and keep where you are staying to yourself. Report anyone who asks for money in advance.',
  ],
  unverified: [
    '성별과 나이대는 본인이 밝힌 정보이고 따로 확인하지 않아요.',
    'Gender and age are self-declared, and not verified.',
  ],
  reveals: [
    '여성 전용 글에 답하면 글쓴이는 내 성별을 알게 돼요.',
    'Answering a women-only post reveals your gender to its author.',
  ],
});

const CATEGORY_FOR: Record<Activity, Category> = {
  meal: 'food',
  sightseeing: 'travel',
  dayTrip: 'travel',
  show: 'culture',
  nightOut: 'social',
};

function makeMeetupOf({ id, regionId, from, text, activity, womenOnly }: Companion): void {
  push('CreateMeetup', {
    companionId: id,
    regionId,
    day: from,
    title: excerpt(text, MEETUP_LIMITS.title.max - 1),
    category: activity ? CATEGORY_FOR[activity] : 'travel',
    womenOnly: womenOnly ? 'true' : undefined,
  });
}

function Page({ post }: { post: Companion }): ReactElement {
  const t = useStrings(strings);
  const tCompanion = useStrings(companionStrings);
  const daysLabel = useDaysLabel();
  const authorFacts = useAuthorFacts(post);
  const region = useRegion(post.regionId);
  const remove = useAction(companionRoutes.remove, { refresh: ['home'], onDone: goBack });
  const { id, author, activity, womenOnly, meetupId } = post;
  const isOwn = author.id === useMe().id;

  const actions = (
    <>
      {!post.hidden && <SaveButton type="companion" id={id} />}
      <IconButton
        icon="share-outline"
        label={t('share')}
        onPress={() => void shareLink(tCompanion('seek'), sharedUrl('companions', id))}
      />
      <MenuButton
        items={[
          isOwn && editItem(() => push('EditCompanion', { id })),
          isOwn && deleteItem(() => remove.mutate({ params: { id } })),
          ...safetyItems({ targetType: 'companion', targetId: id, author }),
        ]}
      />
    </>
  );
  const footer = (
    <BottomBar>
      {!!meetupId && <Button label={t('seeMeetup')} onPress={() => push('MeetupPage', { id: meetupId })} />}
      {isOwn && !meetupId && (
        <Button needsServer icon="flash-outline" label={t('makeMeetup')} onPress={() => makeMeetupOf(post)} />
      )}
      {!isOwn && (
        <MessageButton
          item={post}
          about={{ type: 'companion', id }}
          kind={meetupId ? 'outline' : 'primary'}
          label={t('message')}
        />
      )}
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar actions={actions} />} footer={footer}>
      <Body>
        {post.hidden && <HiddenNotice />}
        <Column gap="xs">
          <Text as="kicker" tone="accent">
            {[region?.name, activity && tCompanion(activity), womenOnly && tCompanion('womenOnly')]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Row wrap>
            <Text as="headline" role="heading">
              {daysLabel(post)}
            </Text>
            <OverlapTag post={post} />
          </Row>
        </Column>
        <LinkedText selectable text={post.text} />
        <ScamWarnings authorId={author.id} texts={[post.text]} />
        <Divider />
        <MemberLine member={author} detail={authorFacts} />
        {(!!authorFacts || womenOnly) && (
          <Text as="detail" tone="muted">
            {t('unverified')} {womenOnly && !isOwn && t('reveals')}
          </Text>
        )}
        <Callout icon="shield-outline" text={t('safety')} />
      </Body>
    </Screen>
  );
}

export function CompanionPage(): ReactElement {
  const { id } = useParams<'CompanionPage'>();
  const query = useApi(companionRoutes.detail, { params: { id } });
  const post = shownData(query);
  return post ? <Page post={post} /> : <PendingScreen query={query} />;
}
