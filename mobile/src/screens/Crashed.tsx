import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { Blank } from '@/components/state/Blank';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { reportCrash } from '@/services/crash-reports';
import { clearQueries } from '@/services/query-client';
import { themedStyles } from '@/theme/styles';

const strings = defineStrings({
  title: ['화면을 보여 드리지 못했어요', 'This screen ran into a problem'],
  hint: ['쓰던 글과 보내지 못한 메시지는 그대로 있어요.', 'Your drafts and unsent messages are safe.'],
});

/** Stands in for the whole app, providers included, after a screen throws. */
export function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useStrings(strings);
  const styles = useStyles();
  useEffect(() => reportCrash(error), [error]);

  async function startOver(): Promise<void> {
    // A saved copy that the screen cannot draw would crash it again at every start.
    await clearQueries();
    resetErrorBoundary();
  }

  return (
    <View style={styles.page}>
      <Blank
        icon="alert-circle-outline"
        title={t('title')}
        hint={t('hint')}
        action={{ label: useStrings(commonStrings)('toStart'), onPress: () => void startOver() }}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
}));
