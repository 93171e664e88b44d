import { STARS } from '@hanin/contract/trust';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Labelled } from '@/components/form/Labelled';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useStrings } from '@/i18n/strings';
import type { Bound } from '@/lib/forms';
import { playSelectionHaptic } from '@/services/haptics';
import { spacing } from '@/theme/metrics';
import { trustStrings } from './strings';

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return <Icon name={lit ? 'star' : 'star-outline'} size={size} tone={lit ? 'accent' : 'muted'} />;
}

export function Stars({ count }: { count: number }): ReactElement {
  return (
    <View role="img" aria-label={useStrings(trustStrings)('stars', { count })} style={[styles.row, styles.spaced]}>
      {STARS.map((each) => (
        <Star key={each} lit={each <= count} size={14} />
      ))}
    </View>
  );
}

export function StarsField<Values extends FieldValues>({
  control,
  name,
  label,
}: Bound<Values> & { label: string }): ReactElement {
  const t = useStrings(trustStrings);
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {STARS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === field.value}
            aria-label={t('stars', { count })}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              field.onChange(count);
            }}
          >
            <Star lit={count <= field.value} size={38} />
          </Touchable>
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  spaced: { marginVertical: spacing.xs },
  target: { padding: spacing.xs + 2 },
});
