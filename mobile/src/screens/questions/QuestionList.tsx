import { questionRoutes } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { useHeaderSearch } from '@/components/form/useHeaderSearch';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { QuestionsPane } from '@/features/questions/QuestionsPane';
import { questionStrings } from '@/features/questions/strings';
import { useStrings } from '@/i18n/strings';
import { useParams } from '@/navigation/params';

const LinkedFilters = questionRoutes.list.query.pick({
  audience: true,
  topic: true,
  askedAs: true,
  unanswered: true,
  helpful: true,
  countryWide: true,
});

/** The questions behind a section of Home, with that section's filters from the link. */
export function QuestionList(): ReactElement {
  const t = useStrings(questionStrings);
  const { q, button, box } = useHeaderSearch(t('searchHint'));
  return (
    <Screen header={<TitleBar title={t('questions')} actions={button} />}>
      {box}
      <QuestionsPane q={q} initial={LinkedFilters.safeParse(useParams<'QuestionList'>()).data} />
    </Screen>
  );
}
