import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useControlStyles } from '@/components/form/Input';
import { Labelled } from '@/components/form/Labelled';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import type { Bound } from '@/lib/forms';
import { useRegionFinder } from './regions';
import { RegionSheet, type RegionSheetProps } from './RegionSheet';

const strings = defineStrings({ choose: ['도시 고르기', 'Choose a city'] });

interface Props extends Pick<RegionSheetProps, 'barred'> {
  label: string;
  hint?: string;
  onPick?: (regionId: string) => void;
}

export function RegionField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  barred,
  onPick,
}: Props & Bound<Values>): ReactElement {
  const t = useStrings(strings);
  const styles = useControlStyles();
  const { field, fieldState } = useController({ control, name });
  const findRegion = useRegionFinder();
  const region = findRegion(field.value);
  useFieldSummary(control, [name], label, (values) => findRegion(values[name])?.name);
  const [isOpen, setOpen] = useState(false);
  const shown = region ? `${region.name} · ${region.countryName}` : t('choose');

  function pick(regionId: string): void {
    field.onChange(regionId);
    onPick?.(regionId);
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, fieldState.error && styles.invalid]}
      >
        <Row>
          <Text fill tone={region ? 'text' : 'muted'}>
            {shown}
          </Text>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Row>
      </Touchable>
      {isOpen && (
        <RegionSheet title={label} value={field.value} barred={barred} onPick={pick} onClose={() => setOpen(false)} />
      )}
    </Labelled>
  );
}
