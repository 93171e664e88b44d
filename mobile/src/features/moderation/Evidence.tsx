import type { CaseFile } from '@hanin/contract/moderation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Divider } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { PhotoStrip } from '@/features/media/PhotoStrip';
import { useNameOf } from '@/features/members/strings';
import { useSafetyNames } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { moderationStrings } from './strings';

const strings = defineStrings({
  reporter: [
    '신고자 {name} · 인정 {upheld}건 · 기각 {dismissed}건',
    'By {name} · {upheld} upheld · {dismissed} dismissed',
  ],
  reported: ['신고된 메시지', 'Reported message'],
});

/** One report, with the item as it stood then. */
export function Evidence({ report }: { report: CaseFile['reports'][number] }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const purged = useStrings(moderationStrings)('purged');
  const nameOf = useNameOf();
  const dates = useDates();
  const { reasonName } = useSafetyNames();
  const { reporter, conversation } = report;
  return (
    <Card>
      {!conversation.some((line) => line.reported) && (
        <>
          <Text selectable>{report.snapshot ?? purged}</Text>
          <PhotoStrip urls={report.photoUrls} />
        </>
      )}
      {conversation.map((line, index) => (
        <View key={index} style={[styles.line, line.reported && styles.reported]}>
          <Text as="caption" tone={line.reported ? 'danger' : 'muted'}>
            {[nameOf(line), dates.moment(line.sentAt), line.reported && t('reported')].filter(Boolean).join(' · ')}
          </Text>
          {!!line.text && <Text selectable>{line.text}</Text>}
          <PhotoStrip urls={line.photoUrl ? [line.photoUrl] : []} />
        </View>
      ))}
      <Divider />
      <Text>{[reasonName(report.reason), report.detail].filter(Boolean).join(': ')}</Text>
      <Text as="detail" tone="muted">
        {t('reporter', { name: nameOf(reporter), upheld: reporter.upheld, dismissed: reporter.dismissed })}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  line: { padding: spacing.sm, borderRadius: corner.small, backgroundColor: palette.sunken },
  reported: { backgroundColor: palette.dangerFill },
}));
