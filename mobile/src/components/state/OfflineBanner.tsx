import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { useIsOnline } from '@/services/connectivity';
import { space } from '@/theme/metrics';
import { Column } from '../layout/Stack';
import { Notice } from '../Tag';

export function OfflineBanner(): ReactElement | null {
  const t = useStrings(commonStrings);
  if (useIsOnline()) return null;
  return (
    <Column inset role="status" style={styles.banner}>
      <Notice tint="amber" icon="cloud-offline-outline" text={t('offline')} />
    </Column>
  );
}

const styles = StyleSheet.create({ banner: { paddingTop: space.sm } });
