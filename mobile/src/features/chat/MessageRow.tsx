import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useDates } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { SentMessage, type SentProps } from './SentMessage';
import { foldedText, messageText } from './wording';

const strings = defineStrings({ newMessages: ['여기부터 새 메시지', 'New messages'] });

/** One message, with the dividers above it. */
export const MessageRow = memo(function MessageRow({
  isHighlighted,
  ...props
}: SentProps & { isHighlighted: boolean }): ReactElement {
  const { message, folded, local, startsDay, isFirstUnread } = props;
  const styles = useStyles();
  const t = useStrings(strings);
  const dates = useDates();
  const language = useLanguage();
  return (
    <View>
      {startsDay && (
        <Text as="detail" tone="muted" center style={styles.line}>
          {dates.longDay(local)}
        </Text>
      )}
      {isFirstUnread && message.seq > 1 && (
        <Row style={styles.line}>
          <View style={styles.rule} />
          <Text as="kicker" tone="accent">
            {t('newMessages')}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      {message.system ? (
        <Text as="caption" tone="muted" center style={styles.line}>
          {folded ? foldedText(folded, language) : messageText(message, language)}
        </Text>
      ) : (
        <View
          testID={isHighlighted ? 'highlighted' : undefined}
          style={[styles.sent, isHighlighted && styles.highlighted]}
        >
          <SentMessage {...props} />
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  line: { paddingTop: 10, paddingBottom: 2, paddingHorizontal: spacing.lg },
  rule: { flex: 1, height: 1, backgroundColor: palette.accent },
  sent: { paddingHorizontal: spacing.lg, paddingVertical: 3 },
  highlighted: { backgroundColor: palette.accentFill },
}));
