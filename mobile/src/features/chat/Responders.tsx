import { chatRoutes, type Message } from '@hanin/contract/chat';
import type { MemberCard } from '@hanin/contract/members';
import { pollRoutes } from '@hanin/contract/polls';
import type { Page } from '@hanin/contract/route';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/overlays/Sheet';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { MemberLine } from '@/features/members/MemberLine';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi, type PagesQuery } from '@/lib/queries';
import { spacing } from '@/theme/metrics';
import { NEVER_SAVED } from './rooms';
import { chatStrings } from './wording';

const strings = defineStrings({ empty: ['아직 아무도 없어요', 'Nobody yet'] });

export interface RespondersOf {
  message: Message;
  kind: 'reactions' | 'votes';
}

type Responder = MemberCard & { emoji?: string; choices?: number[] };

/** Who gave which reaction, or who voted for what. */
export function Responders({ message, kind, onClose }: RespondersOf & { onClose: () => void }): ReactElement {
  const t = useStrings(strings);
  const route = kind === 'votes' ? pollRoutes.voters : chatRoutes.reactions;
  const query: PagesQuery<Page<Responder>> = usePagedApi(
    route,
    { params: { id: message.id }, query: { limit: 50 } },
    NEVER_SAVED,
  );
  return (
    <Sheet tall title={useStrings(chatStrings)(kind)} onClose={onClose}>
      <View style={styles.list}>
        <PagedList
          query={query}
          skeleton="avatarRows"
          empty={<Blank icon="people-outline" title={t('empty')} />}
          renderItem={({ emoji, choices, ...member }) => (
            <MemberLine
              plain
              member={member}
              detail={choices?.map((position) => message.poll?.choices[position]?.text).join(', ')}
              end={!!emoji && <Text as="heading">{emoji}</Text>}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

// The list brings a gutter of its own.
const styles = StyleSheet.create({ list: { flex: 1, marginHorizontal: -spacing.gutter } });
