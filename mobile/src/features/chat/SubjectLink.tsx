import type { SubjectCard } from '@hanin/contract/chat';
import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStrings, useStrings } from '@/i18n/strings';
import { openLink } from '@/navigation/navigate';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

const strings = defineStrings({
  meetup: ['모임 문의', 'About this meetup'],
  listing: ['게시글 문의', 'About this listing'],
  companion: ['동행 글을 보고 연락했어요', 'About this companion post'],
  answer: ['답변을 보고 연락했어요', 'About this answer'],
});

/** What a direct chat is about, above its first message. */
export function SubjectLink({ card, isOwn }: { card: SubjectCard; isOwn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="link" onPress={() => openLink(card.link)} style={[styles.about, isOwn && styles.ownAbout]}>
      <Text as="kicker" tone="accent">
        {useStrings(strings)(card.type)}
      </Text>
      <Text as="label" numberOfLines={2}>
        {card.title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  about: {
    alignSelf: 'flex-start',
    maxWidth: '78%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  ownAbout: { alignSelf: 'flex-end' },
}));
