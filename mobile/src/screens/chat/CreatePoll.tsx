import { NewPoll, POLL_LIMITS, pollRoutes } from '@hanin/contract/polls';
import { text } from '@hanin/contract/text';
import { addDays, localDay, LocalDateTime } from '@hanin/contract/time';
import { problem } from '@hanin/contract/validation';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { DateInput } from '@/components/form/DateInput';
import { FormScreen } from '@/components/form/FormScreen';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { Toggle, ToggleField } from '@/components/form/Toggle';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { placeOf } from '@/features/chat/rooms';
import { chatStrings } from '@/features/chat/wording';
import { commonStrings } from '@/i18n/common';
import { DEVICE_ZONE } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { backTo } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({
  question: ['질문', 'Question'],
  example: ['예: 끝나고 뭐 먹을까요?', 'For example: Where shall we eat?'],
  notSecret: ['누가 무엇을 골랐는지 채팅방의 모두가 볼 수 있어요.', 'Everyone in the chat can see who chose what.'],
  choice: ['항목 {number}', 'Choice {number}'],
  add: ['항목 추가', 'Add a choice'],
  multiple: ['여러 개 고를 수 있게 하기', 'Allow several choices'],
  hasDeadline: ['마감 시간 정하기', 'Set a deadline'],
  deadline: ['마감', 'Deadline'],
  date: ['날짜', 'Date'],
  time: ['시간', 'Time'],
});

/** Blank choices are left out, and the deadline is on the device's own clock. */
const PollForm = NewPoll.omit({ roomId: true }).extend({
  choices: z
    .array(text({ max: POLL_LIMITS.choice.max }))
    .transform((choices) => choices.filter(Boolean))
    .refine(
      (choices) => choices.length >= POLL_LIMITS.choices.min,
      problem({ ko: '항목을 두 개 이상 적어 주세요.', en: 'Write at least two choices.' }),
    )
    .pipe(NewPoll.shape.choices),
  closesAt: LocalDateTime.transform((local) => new Date(local).toISOString()).nullable(),
});

type Fields = { control: Control<z.input<typeof PollForm>, unknown, z.output<typeof PollForm>> };

function ChoiceFields({ control }: Fields): ReactElement {
  const t = useStrings(strings);
  const { field, fieldState } = useController({ control, name: 'choices' });
  const error = fieldState.error?.root?.message ?? fieldState.error?.message;
  return (
    <Column gap="md">
      {field.value.map((choice, index) => (
        <TextField
          key={index}
          control={control}
          name={`choices.${index}`}
          label={t('choice', { number: index + 1 })}
          limit={POLL_LIMITS.choice}
          value={choice}
          // The list is changed as a whole, because its own field does not follow a change to one item.
          onChangeText={(typed) =>
            field.onChange(field.value.map((each, position) => (position === index ? typed : each)))
          }
        />
      ))}
      {!!error && (
        <Text as="detail" tone="danger" aria-live="polite">
          {error}
        </Text>
      )}
      {field.value.length < POLL_LIMITS.choices.max && (
        <Button kind="outline" icon="add" label={t('add')} onPress={() => field.onChange([...field.value, ''])} />
      )}
    </Column>
  );
}

const tomorrowEvening = (): string => `${addDays(localDay(Date.now(), DEVICE_ZONE), 1)}T21:00`;

function DeadlineField({ control }: Fields): ReactElement {
  const t = useStrings(strings);
  const { field, fieldState } = useController({ control, name: 'closesAt' });
  const [day = '', time = ''] = field.value?.split('T') ?? [];
  return (
    <>
      <Toggle
        label={t('hasDeadline')}
        value={field.value !== null}
        onChange={(isOn) => field.onChange(isOn ? tomorrowEvening() : null)}
      />
      {field.value !== null && (
        <Labelled label={t('deadline')} error={fieldState.error?.message}>
          <Row>
            <Column fill>
              <DateInput
                mode="date"
                label={t('date')}
                value={day}
                onChange={(next) => field.onChange(`${next}T${time}`)}
              />
            </Column>
            <Column fill>
              <DateInput
                mode="time"
                label={t('time')}
                value={time}
                onChange={(next) => field.onChange(`${day}T${next}`)}
              />
            </Column>
          </Row>
        </Labelled>
      )}
    </>
  );
}

export function CreatePoll(): ReactElement {
  const t = useStrings(strings);
  const { id: roomId } = useParams<'CreatePoll'>();
  const [id] = useState(() => uuid());
  const form = useSchemaForm(
    PollForm,
    { id, question: '', choices: ['', ''], multiple: false, closesAt: null },
    `poll/${roomId}`,
  );
  const { control } = form;
  return (
    <FormScreen
      title={useStrings(chatStrings)('createPoll')}
      form={form}
      submitLabel={useStrings(commonStrings)('post')}
      submit={(values) => api(pollRoutes.create, { body: { ...values, roomId } })}
      onDone={(message) => backTo(...placeOf(message))}
    >
      <TextField
        control={control}
        name="question"
        label={t('question')}
        placeholder={t('example')}
        hint={t('notSecret')}
        limit={POLL_LIMITS.question}
      />
      <ChoiceFields control={control} />
      <ToggleField control={control} name="multiple" label={t('multiple')} />
      <DeadlineField control={control} />
    </FormScreen>
  );
}
