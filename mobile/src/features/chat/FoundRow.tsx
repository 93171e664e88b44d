import type { Message } from '@hanin/contract/chat';
import { foldForSearch, searchWords } from '@hanin/contract/search-words';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HairlineRow } from '@/components/HairlineRow';
import { Text } from '@/components/Text';
import { Avatar } from '@/features/members/Avatar';
import { useNameOf } from '@/features/members/strings';
import { useLanguage } from '@/i18n/language';
import { messageText, useSentWhen } from './wording';

const WORDS_SHOWN = { beforeMatch: 4, inAll: 40 };

interface Props {
  message: Message;
  /** The room's name, in a list that spans several. */
  kicker?: string;
  /** The search, whose words are set in bold. */
  q?: string;
  onPress: () => void;
}

/** A message outside its room, which a tap leads back to. */
export function FoundRow({ message, kicker, q = '', onPress }: Props): ReactElement {
  const name = useNameOf()(message.sender);
  const when = useSentWhen()(message.createdAt);
  const words = messageText(message, useLanguage()).split(/\s+/);
  const searched = searchWords(q);
  const isMatch = (word: string): boolean => searched.some((each) => foldForSearch(word).includes(each));
  const from = Math.max(0, words.findIndex(isMatch) - WORDS_SHOWN.beforeMatch);
  return (
    <HairlineRow
      alignTop
      start={<Avatar member={message.sender} />}
      kicker={kicker}
      detail={`${name} · ${when}`}
      onPress={onPress}
    >
      <Text numberOfLines={3}>
        {from > 0 && '… '}
        {words
          .slice(from, from + WORDS_SHOWN.inAll)
          .map((word, index) =>
            isMatch(word) ? <Text key={index} tone="accentStrong" style={styles.match}>{`${word} `}</Text> : `${word} `,
          )}
      </Text>
    </HairlineRow>
  );
}

const styles = StyleSheet.create({ match: { fontWeight: '700' } });
