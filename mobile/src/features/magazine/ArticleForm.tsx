import { ARTICLE_LIMITS, ARTICLE_STATES, articleRoutes, type Article, type NewArticle } from '@hanin/contract/magazine';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/features/media/PhotoFields';
import { RegionField } from '@/features/regions/RegionField';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { Form } from '@/lib/forms';
import { keyOf } from '@/lib/queries';
import { queryClient, refreshResources } from '@/services/query-client';
import { BodyField } from './BodyField';
import { magazineStrings } from './strings';

const strings = defineStrings({
  cover: ['표지 사진', 'Cover photo'],
  state: ['상태', 'State'],
  stateHint: ['임시저장한 기사는 에디터에게만 보여요.', 'Only editors can see a draft.'],
  draft: ['임시저장하기', 'Save draft'],
});

interface Props {
  title: string;
  form: Form<z.input<typeof NewArticle>, NewArticle>;
  isPublished?: boolean;
  submit: (values: NewArticle) => Promise<Article>;
  onDone: (article: Article) => void;
}

export function ArticleForm({ title, form, isPublished, submit, onDone }: Props): ReactElement {
  const t = useStrings(strings);
  const tMagazine = useStrings(magazineStrings);
  const tCommon = useStrings(commonStrings);
  const { control } = form;
  const state = useWatch({ control, name: 'state' });
  const publishLabel = isPublished ? tCommon('save') : tMagazine('publish');
  const submitLabel = state === 'draft' ? t('draft') : publishLabel;

  function finish(article: Article): void {
    queryClient.setQueryData(keyOf(articleRoutes.detail, { params: { id: article.id } }), article);
    void refreshResources(['articles', 'home']);
    onDone(article);
  }

  return (
    <FormScreen title={title} form={form} submitLabel={submitLabel} submit={submit} onDone={finish}>
      <TextField control={control} name="title" label={tCommon('title')} limit={ARTICLE_LIMITS.title} />
      <BodyField form={form} />
      <PhotoField control={control} name="coverUrl" label={t('cover')} />
      <RegionField control={control} name="regionId" label={tCommon('region')} />
      <ChoiceField
        control={control}
        name="state"
        label={t('state')}
        hint={t('stateHint')}
        values={ARTICLE_STATES}
        labelOf={tMagazine}
      />
    </FormScreen>
  );
}
