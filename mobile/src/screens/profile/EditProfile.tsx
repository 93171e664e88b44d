import { NICKNAME_LIMIT } from '@hanin/contract/identity';
import { BIO_LIMIT, memberRoutes, ProfileChanges } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { PhotoField } from '@/features/media/PhotoFields';
import { useMe } from '@/features/members/me';
import { profileStrings } from '@/features/profiles/strings';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { fetchFresh } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { goBack } from '@/navigation/navigate';
import { api } from '@/services/api';
import { refreshResources } from '@/services/query-client';

const strings = defineStrings({
  photo: ['프로필 사진', 'Profile photo'],
  bio: ['소개', 'About you'],
});

export function EditProfile(): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const form = useEditForm({
    schema: ProfileChanges,
    item: useMe(),
    valuesOf: ({ nickname, bio, photoUrl }) => ({ nickname: nickname ?? '', bio: bio ?? '', photoUrl }),
    draftKey: 'profile',
    read: () => fetchFresh(memberRoutes.me, {}),
    write: (body) => api(memberRoutes.update, { body }),
  });
  return (
    <FormScreen
      title={useStrings(profileStrings)('edit')}
      form={form}
      submitLabel={tCommon('save')}
      submit={form.save}
      onDone={() => {
        void refreshResources(['me', 'users']);
        goBack();
      }}
    >
      <PhotoField control={form.control} name="photoUrl" label={t('photo')} />
      <TextField
        control={form.control}
        name="nickname"
        label={tCommon('nickname')}
        limit={NICKNAME_LIMIT}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField control={form.control} name="bio" label={t('bio')} limit={BIO_LIMIT} />
    </FormScreen>
  );
}
