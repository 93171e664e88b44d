import { chatRoutes } from '@hanin/contract/chat';
import { PAGE_SIZE } from '@hanin/contract/route';
import { foldText } from '@hanin/contract/text';
import { use, useEffect, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Avatar } from '@/features/members/Avatar';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { corner, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { EVERYONE } from './mentions';
import { roleOf, RoomContext } from './room-context';

const MOST_OFFERED = 20;

const strings = defineStrings({ everyone: ['모두', 'everyone'], mention: ['{name} 언급하기', 'Mention {name}'] });

/** Hangul is taken apart, so that a syllable that is still being typed matches: ㅁ and 미 both find 민지. */
const spelled = (text: string): string => foldText(text).normalize('NFD');

export interface MentionPickerHandle {
  /** For the Enter key. Says whether there was anyone to pick. */
  pickFirst(): boolean;
}

interface Props {
  ref: Ref<MentionPickerHandle>;
  roomId: string;
  typed: string;
  onPick: (id: string, nickname: string) => void;
}

export function MentionPicker({ ref, roomId, typed, onPick }: Props): ReactElement {
  const t = useStrings(strings);
  const me = useMe();
  const { organisers } = use(RoomContext);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = usePagedApi(chatRoutes.members, {
    params: { id: roomId },
    query: { limit: PAGE_SIZE.max },
  });
  const everyone = roleOf(organisers, me.id) ? [{ id: EVERYONE, nickname: t('everyone'), photoUrl: null }] : [];
  const offered = [...everyone, ...(data?.pages.flatMap(({ items }) => items) ?? [])]
    .flatMap(({ id, nickname, photoUrl }) => (nickname && id !== me.id ? { id, nickname, photoUrl } : []))
    .filter(({ nickname }) => spelled(nickname).includes(spelled(typed)))
    .slice(0, MOST_OFFERED);

  const wantsMore = hasNextPage && !isFetching && !isError && offered.length < MOST_OFFERED;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, fetchNextPage]);

  useImperativeHandle(ref, () => ({
    pickFirst() {
      const [first] = offered;
      if (first) onPick(first.id, first.nickname);
      return !!first;
    },
  }));

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {offered.map((member) => (
        <Touchable
          key={member.id}
          feedback="wash"
          aria-label={t('mention', { name: member.nickname })}
          onPress={() => onPick(member.id, member.nickname)}
          style={styles.row}
        >
          <Avatar member={member.id === EVERYONE ? { ...member, nickname: '@' } : member} size={28} />
          <Text numberOfLines={1} fill>
            {member.nickname}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: 3.5 * TOUCH_TARGET },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: corner.small,
  },
});
