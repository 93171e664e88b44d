import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { OutboxEntry } from './outbox';

const strings = defineStrings({ waiting: ['보내는 중', 'Sending'], refused: ['전송 실패', 'Not sent'] });

export function SendState({ state }: Pick<OutboxEntry, 'state'>): ReactElement {
  const tone = state === 'refused' ? 'danger' : 'muted';
  return (
    <Row gap="xs">
      <Icon name={state === 'refused' ? 'alert-circle-outline' : 'time-outline'} size={12} tone={tone} />
      <Text as="caption" tone={tone}>
        {useStrings(strings)(state)}
      </Text>
    </Row>
  );
}
