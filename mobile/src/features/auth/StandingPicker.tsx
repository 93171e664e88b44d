import { STANDINGS, type Standing } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { Spot } from '@/components/Drawing';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { memberStrings } from '@/features/members/strings';
import { useStrings } from '@/i18n/strings';
import { playSelectionHaptic } from '@/services/haptics';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

/** The three audiences side by side, each with the drawing that Welcome gave it. */
export function StandingPicker({
  value,
  onChange,
}: {
  value: Standing;
  onChange: (standing: Standing) => void;
}): ReactElement {
  const styles = useStyles();
  const t = useStrings(memberStrings);
  return (
    <Row wrap style={styles.tiles}>
      {STANDINGS.map((standing) => (
        <Touchable
          key={standing}
          role="checkbox"
          aria-checked={standing === value}
          aria-label={t(standing)}
          style={[styles.tile, standing === value && styles.selected]}
          onPress={() => {
            playSelectionHaptic();
            if (standing !== value) onChange(standing);
          }}
        >
          <Spot name={standing} width={72} />
          <Text as="label" tone={standing === value ? 'accentStrong' : 'muted'} center>
            {t(standing)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  tiles: { alignItems: 'stretch', rowGap: spacing.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accentStrong, boxShadow: `inset 0 0 0 1px ${palette.accentStrong}` },
}));
