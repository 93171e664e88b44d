import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '@/components/Callout';
import { Touchable } from '@/components/Touchable';
import { MeContext } from '@/features/members/me';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { spacing } from '@/theme/metrics';

const strings = defineStrings({
  suspended: [
    '{when}까지 읽기만 할 수 있어요. 눌러서 이유를 확인하세요.',
    'You can only read until {when}. Tap to see why.',
  ],
});

export function SuspensionBanner(): ReactElement | null {
  const t = useStrings(strings);
  const dates = useDates();
  const until = use(MeContext)?.suspendedUntil;
  if (!until) return null;
  return (
    <Touchable role="link" onPress={() => push('Decisions')} style={styles.banner}>
      <Callout tint="red" icon="alert-circle-outline" text={t('suspended', { when: dates.moment(until) })} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm } });
