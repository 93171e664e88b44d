import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { themedStyles } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  detail?: string;
  icon?: IconName;
  /** Sets the icon in a disc, for a row that leads to a place of its own. */
  disc?: boolean;
  tone?: Tone;
  /** Makes the row one option of a single choice. */
  chosen?: boolean;
  /** Shown at the end of the row, in place of the arrow. */
  end?: ReactNode;
  disabled?: boolean;
}

/** A tappable line with a hairline under it, for menus, settings and choices. */
export function ListRow({ label, onPress, detail, icon, disc, tone, chosen, end, disabled }: Props): ReactElement {
  const styles = useStyles();
  const mark =
    chosen === undefined ? (
      <Icon name="chevron-forward" size={18} tone="muted" />
    ) : (
      <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} size={22} tone={chosen ? 'accent' : 'muted'} />
    );
  return (
    <Touchable
      singleTap
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={() => onPress()}
      disabled={disabled}
      feedback="row"
      style={styles.row}
    >
      {icon && (disc ? <IconDisc name={icon} danger={tone === 'danger'} /> : <Icon name={icon} tone={tone} />)}
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {!!detail && (
          <Text as="detail" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {end === undefined ? mark : end}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 52,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  words: { flex: 1 },
}));
