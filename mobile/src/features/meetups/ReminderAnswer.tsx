import { linkToSession } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Stack';
import { spacing } from '@/theme/metrics';
import { SessionAnswer } from './SessionAnswer';
import { useSessionsToAnswer } from './sessions';

/** The answer buttons under a notification, if its link leads to one of this week's sessions. */
export function ReminderAnswer({ link }: { link: string }): ReactElement | null {
  const session = useSessionsToAnswer().find(
    ({ id, meetupId }) => link === linkToSession({ id: meetupId, type: 'recurring' }, id),
  );
  if (!session) return null;
  return (
    <Row wrap style={styles.buttons}>
      <SessionAnswer session={session} />
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-end', paddingBottom: spacing.xs } });
