import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useIsOnline } from '@/services/connectivity';
import { useIsSignedIn } from '@/services/sign-in';
import { spacing } from '@/theme/metrics';
import { Column } from '../layout/Stack';
import { Callout } from '../Callout';

const strings = defineStrings({
  reading: ['오프라인이에요. 저장된 내용을 보여 드려요.', 'You are offline. Showing what was saved.'],
  writing: ['오프라인이에요. 다시 연결되면 보낼 수 있어요.', 'You are offline. You can send this once you are back.'],
  signedOut: ['오프라인이에요. 인터넷 연결을 확인해 주세요.', 'You are offline. Check your connection.'],
});

export function OfflineBanner({ isForm }: { isForm?: boolean }): ReactElement | null {
  const t = useStrings(strings);
  const isSignedIn = useIsSignedIn();
  if (useIsOnline()) return null;
  return (
    <Column inset role="status" style={styles.banner}>
      <Callout
        tint="amber"
        icon="cloud-offline-outline"
        text={t(isSignedIn ? (isForm ? 'writing' : 'reading') : 'signedOut')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { paddingTop: spacing.sm } });
