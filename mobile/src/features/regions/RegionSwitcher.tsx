import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { useRegion } from './regions';
import { RegionSheet } from './DeferredRegionSheet';
import { useSwitchRegion } from './switching';

const strings = defineStrings({ change: ['도시 바꾸기', 'Change city'] });

/** The current region as a page title that opens the list of regions. */
export function RegionSwitcher(): ReactElement {
  const t = useStrings(strings);
  const { currentRegionId, homeRegionId, recentRegionIds } = useMe();
  const name = useRegion(currentRegionId)?.name ?? ' ';
  const switchTo = useSwitchRegion();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={`${t('change')}: ${name}`} onPress={() => setOpen(true)} style={styles.target}>
        <Text as="page" tone="accentStrong" style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={18} tone="accentStrong" />
      </Touchable>
      {isOpen && (
        <RegionSheet
          title={t('change')}
          value={currentRegionId}
          first={[homeRegionId, currentRegionId, ...recentRegionIds]}
          onPick={switchTo}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
});
