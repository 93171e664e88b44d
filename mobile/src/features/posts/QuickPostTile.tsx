import { postRoutes, type QuickPost } from '@hanin/contract/posts';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Column, Row } from '@/components/layout/Stack';
import { LinkedText } from '@/components/LinkedText';
import { deleteItem } from '@/components/overlays/menu-items';
import { MenuButton } from '@/components/overlays/MenuButton';
import { Tag } from '@/components/Tag';
import { PhotoStrip } from '@/features/media/PhotoStrip';
import { useMe } from '@/features/members/me';
import { MemberLine } from '@/features/members/MemberLine';
import { safetyItems } from '@/features/safety/report';
import { ScamWarnings } from '@/features/safety/ScamWarning';
import { SaveButton } from '@/features/saved/SaveButton';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { postStrings } from './strings';

/** A whole post: it is short enough to need no page of its own. */
export function QuickPostTile({ post, onDeleted }: { post: QuickPost; onDeleted?: () => void }): ReactElement {
  const t = useStrings(postStrings);
  const age = useDates().ago(post.createdAt, useNow());
  const remove = useAction(postRoutes.remove, { refresh: ['home', 'users'], onDone: onDeleted });
  const { id, author } = post;
  const isOwn = author.id === useMe().id;

  const menu = [
    isOwn && deleteItem(() => remove.mutate({ params: { id } })),
    ...safetyItems({ targetType: 'post', targetId: id, author }),
  ];
  const actions = (
    <Row gap="xs">
      {!post.hidden && <SaveButton quiet type="post" id={id} />}
      <MenuButton quiet items={menu} />
    </Row>
  );
  return (
    <HairlineRow>
      <Column gap="xs">
        <MemberLine member={author} detail={age} end={actions} />
        {post.urgent && (
          <Row>
            <Tag tint="red" icon="alert-circle" label={t('urgent')} />
          </Row>
        )}
        <LinkedText selectable text={post.text} />
        <ScamWarnings authorId={author.id} texts={[post.text]} />
        {post.photoUrl !== null && <PhotoStrip small urls={[post.photoUrl]} />}
      </Column>
    </HairlineRow>
  );
}
