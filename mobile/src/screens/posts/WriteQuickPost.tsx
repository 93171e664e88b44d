import { NewQuickPost, POST_LIMITS, postRoutes } from '@hanin/contract/posts';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { PhotoField } from '@/features/media/PhotoFields';
import { photoStrings } from '@/features/media/strings';
import { useMe } from '@/features/members/me';
import { postStrings } from '@/features/posts/strings';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';
import { useSchemaForm } from '@/lib/forms';
import { backTo } from '@/navigation/navigate';
import { refreshResources } from '@/services/query-client';

const strings = defineStrings({
  text: ['내용', 'Text'],
  placeholder: ['{city}에 무슨 일이 있나요?', 'What is going on in {city}?'],
  urgent: ['긴급 소식이에요', 'This is urgent'],
  urgentHint: [
    '맨 위에 고정되고 이 도시의 회원에게 알림이 가요. 24시간에 {count}번까지 쓸 수 있어요.',
    'Pins it and notifies members in this city. You get {count} in 24 hours.',
  ],
});

function showFeed(): void {
  void refreshResources(['quick-posts', 'home', 'users']);
  backTo('Community', { pane: 'posts' });
}

export function WriteQuickPost(): ReactElement {
  const t = useStrings(strings);
  const tPost = useStrings(postStrings);
  const regionId = useMe().currentRegionId;
  const region = useRegion(regionId);
  const [id] = useState(() => uuid());
  const form = useSchemaForm(NewQuickPost, { id, text: '', photoUrl: null, urgent: false }, 'quick-post');
  const { control } = form;
  return (
    <FormScreen
      title={tPost('write')}
      form={form}
      submitLabel={useStrings(commonStrings)('post')}
      submit={(values) => createEditable(postRoutes, { ...values, regionId })}
      onDone={showFeed}
    >
      <TextField
        control={control}
        name="text"
        label={t('text')}
        hint={tPost('lifetime')}
        placeholder={region && t('placeholder', { city: region.name })}
        limit={POST_LIMITS.text}
      />
      <PhotoField control={control} name="photoUrl" label={useStrings(photoStrings)('photo')} />
      <ToggleField
        control={control}
        name="urgent"
        label={t('urgent')}
        hint={t('urgentHint', { count: POST_LIMITS.urgent.count })}
      />
    </FormScreen>
  );
}
