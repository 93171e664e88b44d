import { NewRating, RATING_COMMENT_LIMIT, trustErrors, trustRoutes, type PastSession } from '@hanin/contract/trust';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { toast } from '@/components/overlays/store';
import { Blank } from '@/components/state/Blank';
import { Loaded } from '@/components/state/Loaded';
import { SessionHeading } from '@/features/trust/SessionHeading';
import { StarsField } from '@/features/trust/Stars';
import { commonStrings } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { fetchFresh, useApi } from '@/lib/queries';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api, isRefusal } from '@/services/api';

const strings = defineStrings({
  title: ['호스트 평가', 'Rate the host'],
  stars: ['모임은 어땠나요?', 'How was it?'],
  comment: ['후기 (선택)', 'Comment (optional)'],
  commentHint: [
    '후기를 쓰면 내 닉네임, 별점과 함께 호스트의 프로필에 보여요. 별점만 주면 이름은 표시되지 않아요.',
    'A comment shows on the host’s profile with your nickname and stars. Stars alone show no name.',
  ],
  send: ['평가 보내기', 'Send rating'],
  stored: [
    '저장된 평가: 별 {count}개 {comment}',
    'Your rating: {count} stars {comment}',
    'Your rating: 1 star {comment}',
  ],
  thanks: ['평가를 보냈어요. 고마워요!', 'Rating sent. Thank you!'],
});

function RatingForm({
  session,
  onSending,
}: {
  session: PastSession;
  onSending: (isSending: boolean) => void;
}): ReactElement {
  const t = useStrings(strings);
  const [id] = useState(() => uuid());
  const form = useSchemaForm(NewRating, { sessionId: session.id, stars: 0, comment: '' }, `rating/${session.id}`);
  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={t('send')}
      submit={async (values) => {
        onSending(true);
        const stored = await api(trustRoutes.rate, { body: { ...values, id } }).catch((error: unknown) => {
          if (!isRefusal(error, trustErrors.already_rated)) throw error;
        });
        // An earlier attempt whose answer was lost may have been stored, and a rating cannot be changed.
        if (stored?.stars === values.stars && stored.comment === (values.comment || null)) return true;
        await fetchFresh(trustRoutes.session, { params: { id: session.id } });
        return false;
      }}
      onDone={(isStored) => {
        if (!isStored) return onSending(false);
        goBack();
        toast(t('thanks'));
      }}
    >
      <SessionHeading session={session} />
      <StarsField control={form.control} name="stars" label={t('stars')} />
      <TextField
        control={form.control}
        name="comment"
        label={t('comment')}
        hint={t('commentHint')}
        limit={RATING_COMMENT_LIMIT}
      />
    </FormScreen>
  );
}

export function RateHost(): ReactElement {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { id } = useParams<'RateHost'>();
  const query = useApi(trustRoutes.session, { params: { id } });
  // The session refreshes as rated before the form has closed.
  const [isSending, setSending] = useState(false);
  if (query.data && (query.data.canRate || isSending))
    return <RatingForm session={query.data} onSending={setSending} />;
  return (
    <Screen header={<TitleBar modal title={t('title')} />}>
      <Loaded query={query}>
        {({ stars, comment, hasHost }) => (
          <Blank
            icon="star-outline"
            title={trustErrors[stars !== null ? 'already_rated' : hasHost ? 'rating_closed' : 'host_gone'][language]}
            hint={stars === null ? undefined : t('stored', { count: stars, comment: comment ?? '' })}
            action={{ label: common('back'), onPress: goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
