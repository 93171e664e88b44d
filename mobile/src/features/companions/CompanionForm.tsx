import {
  ACTIVITIES,
  COMPANION_LIMITS,
  companionRoutes,
  type Companion,
  type NewCompanion,
} from '@hanin/contract/companions';
import { ageBandOf } from '@hanin/contract/identity';
import { localDay } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { Callout } from '@/components/Callout';
import { ChipGroup } from '@/components/Chip';
import { FilterChips } from '@/components/FilterChips';
import { FormScreen } from '@/components/form/FormScreen';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { useMe } from '@/features/members/me';
import { DaysFields } from '@/features/members/PlanFields';
import { memberStrings } from '@/features/members/strings';
import { RegionField } from '@/features/regions/RegionField';
import { commonStrings } from '@/i18n/common';
import { DEVICE_ZONE } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import type { Form } from '@/lib/forms';
import { keyOf } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { goBack, push, replace } from '@/navigation/navigate';
import { queryClient, refreshResources } from '@/services/query-client';
import { companionStrings } from './strings';

const strings = defineStrings({
  edit: ['동행 글 수정', 'Edit companion post'],
  city: ['도시', 'City'],
  from: ['첫날', 'First day'],
  to: ['마지막 날', 'Last day'],
  isPublic: [
    '여기 적은 도시와 날짜는 다른 회원에게 공개돼요. 숙소는 적지 마세요. 마지막 날이 지나면 글은 저절로 사라져요.',
    'This city and these days will be public. Leave out where you are staying. The post ends by itself after its last day.',
  ],
  text: ['한마디', 'Your message'],
  placeholder: ['같이 저녁 드실 분 찾아요', 'Anyone for dinner?'],
  activity: ['무엇을 함께하나요? (선택)', 'What for? (optional)'],
  showsGender: ['이 글에 성별 보이기 ({value})', 'Show my gender on this post ({value})'],
  showsAgeBand: ['이 글에 나이대 보이기 ({value})', 'Show my age band on this post ({value})'],
  womenOnlyHint: [
    '성별을 여성으로 밝힌 회원에게만 보이고, 그분들은 내 성별을 알게 돼요. 성별은 따로 확인하지 않아요.',
    'Only members who gave their gender as female see it, and it reveals yours to them. Gender is not verified.',
  ],
  setGender: ['성별 밝히기 (선택)', 'Give your gender (optional)'],
  setGenderHint: [
    '글에 성별을 표시하거나 여성끼리만 동행을 구할 수 있어요.',
    'To show it here, or to post for women only.',
  ],
});

interface Props {
  form: Form<NewCompanion>;
  submit: (values: NewCompanion) => Promise<Companion>;
  isNew?: boolean;
}

export function CompanionForm({ form, submit, isNew }: Props): ReactElement {
  const t = useStrings(strings);
  const tCompanion = useStrings(companionStrings);
  const tMember = useStrings(memberStrings);
  const { gender, birthDate } = useMe();
  const ageBand = tCompanion('ageBand', { band: ageBandOf(birthDate, localDay(useNow(), DEVICE_ZONE)) });
  const { control } = form;
  const { field: activity } = useController({ control, name: 'activity' });
  useFieldSummary(control, ['activity'], t('activity'), (values) => values.activity && tCompanion(values.activity));

  function finish(post: Companion): void {
    const params = { id: post.id };
    queryClient.setQueryData(keyOf(companionRoutes.detail, { params }), post);
    void refreshResources(['companions', 'home']);
    if (isNew) replace('CompanionPage', params);
    else goBack();
  }

  return (
    <FormScreen
      title={isNew ? tCompanion('seek') : t('edit')}
      form={form}
      submitLabel={useStrings(commonStrings)(isNew ? 'post' : 'save')}
      submit={submit}
      onDone={finish}
    >
      {isNew && <RegionField control={control} name="regionId" label={t('city')} />}
      <FormProvider {...form}>
        <DaysFields labels={{ from: t('from'), to: t('to') }} />
      </FormProvider>
      <Callout tint="blue" icon="eye-outline" text={t('isPublic')} />
      <TextField
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('placeholder')}
        limit={COMPANION_LIMITS.text}
      />
      <Labelled label={t('activity')}>
        <ChipGroup>
          <FilterChips
            values={ACTIVITIES}
            value={activity.value ?? undefined}
            labelOf={tCompanion}
            onChange={(value) => activity.onChange(value ?? null)}
          />
        </ChipGroup>
      </Labelled>
      <Column gap="xs">
        <ToggleField control={control} name="showsAgeBand" label={t('showsAgeBand', { value: ageBand })} />
        {gender ? (
          <ToggleField control={control} name="showsGender" label={t('showsGender', { value: tMember(gender) })} />
        ) : (
          <ListRow label={t('setGender')} detail={t('setGenderHint')} onPress={() => push('GenderSettings')} />
        )}
        {gender === 'female' && (
          <ToggleField control={control} name="womenOnly" label={tCompanion('womenOnly')} hint={t('womenOnlyHint')} />
        )}
      </Column>
    </FormScreen>
  );
}
