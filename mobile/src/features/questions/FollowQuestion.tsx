import { followRoutes } from '@hanin/contract/follows';
import { questionRoutes, type QuestionDetail } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { CacheChange } from '@/lib/optimistic';
import { changeCached, useAction } from '@/lib/queries';

const strings = defineStrings({ follow: ['새 답변 알림 받기', 'Tell me of new answers'] });

export function FollowQuestion({ question: { id, following } }: { question: QuestionDetail }): ReactElement {
  const showAs = (value: boolean): CacheChange[] => [
    changeCached(questionRoutes.detail, { params: { id } }, (question) => ({ ...question, following: value })),
  ];
  const follow = useAction(followRoutes.followQuestion, { optimistic: () => showAs(true) });
  const unfollow = useAction(followRoutes.unfollowQuestion, { optimistic: () => showAs(false) });
  return (
    <ChipGroup>
      <Chip
        icon={following ? 'notifications' : 'notifications-outline'}
        label={useStrings(strings)('follow')}
        selected={following}
        onPress={() => (following ? unfollow : follow).mutate({ params: { questionId: id } })}
      />
    </ChipGroup>
  );
}
