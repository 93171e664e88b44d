import type { Guide } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { HairlineRow } from '@/components/HairlineRow';
import { useMe } from '@/features/members/me';
import { MemberLine } from '@/features/members/MemberLine';
import { openDirectChat } from '@/features/members/open-direct';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { questionStrings } from './strings';

const strings = defineStrings({ helped: ['도움 {count}회', '{count} helpful answers', '1 helpful answer'] });

export function GuideRow({ guide }: { guide: Guide }): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const tCommon = useStrings(commonStrings);
  const { id, topics, helpfulCount: count } = guide;
  const canMessage = id !== useMe().id && guide.acceptsChat;
  const facts = topics.map((topic) => tQuestion(topic)).concat(count > 0 ? t('helped', { count }) : []);
  return (
    <HairlineRow
      end={canMessage && <Button small kind="outline" label={tCommon('message')} onPress={() => openDirectChat(id)} />}
    >
      <MemberLine member={guide} detail={facts.join(' · ')} />
    </HairlineRow>
  );
}
