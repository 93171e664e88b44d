import type { SpotName } from '@hanin/contract/drawings/spots';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/metrics';
import { Button, type ButtonProps } from '../Button';
import { Spot } from '../Drawing';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const DRAWINGS: Partial<Record<IconName, SpotName>> = {
  'airplane-outline': 'traveller',
  'book-outline': 'magazine',
  'bookmark-outline': 'bookmark',
  'calendar-outline': 'calendar',
  'chatbubble-ellipses-outline': 'chat',
  'chatbubbles-outline': 'chat',
  'cloud-offline-outline': 'cloud',
  'help-circle-outline': 'question',
  'home-outline': 'resident',
  'map-outline': 'planning',
  'megaphone-outline': 'megaphone',
  'newspaper-outline': 'magazine',
  'notifications-outline': 'bell',
  'people-outline': 'people',
  'pricetags-outline': 'market',
  'search-outline': 'search',
  'shield-checkmark-outline': 'shield',
  'star-outline': 'stars',
  'time-outline': 'calendar',
};

export interface BlankProps {
  /** The subject. A common one has a drawing of its own, and any other is shown on a drawn signpost. */
  icon: IconName;
  title: string;
  /** What to do next. By default, the title is split after its first sentence and the rest is the hint. */
  hint?: string;
  action?: ButtonProps;
}

/** An empty or failed state: a drawing, what happened, and what to do next. */
export function Blank({ icon, title, hint, action }: BlankProps): ReactElement {
  const [headline, ...rest] = title.split('. ');
  const advice = hint ?? rest.join('. ');
  const drawing = DRAWINGS[icon];
  return (
    <View style={styles.box}>
      <View style={styles.picture}>
        <Spot name={drawing ?? 'signpost'} />
        {!drawing && (
          <View style={styles.sign}>
            <Icon name={icon} size={28} tone="onAccent" />
          </View>
        )}
      </View>
      <Text as="rowTitle" center>
        {hint ? title : headline}
      </Text>
      {!!advice && (
        <Text as="detail" tone="muted" center>
          {advice}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button kind="outline" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', padding: spacing.block, gap: spacing.xs },
  picture: { marginBottom: spacing.xs },
  sign: { position: 'absolute', top: 39, left: 67 },
  action: { marginTop: spacing.md, maxWidth: '100%' },
});
