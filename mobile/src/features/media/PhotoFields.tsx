import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Labelled } from '@/components/form/Labelled';
import { Row } from '@/components/layout/Stack';
import { openMenu } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import type { Bound } from '@/lib/forms';
import { corner, spacing } from '@/theme/metrics';
import { Photo } from './Photo';
import { AddPhotoTile, PhotoTile, UploadFailures } from './PhotoTile';
import { photoStrings } from './strings';
import { usePhotoList } from './usePhotoList';

const listOf = (value: string | string[] | null | undefined): string[] => (value ? [value].flat() : []);

function thumbnailsOf(urls: string[]): ReactElement | null {
  if (urls.length === 0) return null;
  return (
    <Row wrap>
      {urls.map((url) => (
        <Photo key={url} url={url} thumbnail style={styles.thumbnail} />
      ))}
    </Row>
  );
}

interface Props<Values extends FieldValues> extends Bound<Values> {
  label: string;
  hint?: string;
  max: number;
}

function PhotoPicker<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  max,
  toValue,
}: Props<Values> & { toValue: (urls: string[]) => unknown }): ReactElement {
  const t = useStrings(photoStrings);
  const { field, fieldState } = useController({ control, name });
  const urls = listOf(field.value);
  const { list, uploads } = usePhotoList(control, urls, (changed) => field.onChange(toValue(changed)));
  useFieldSummary(control, [name], label, (values) => thumbnailsOf(listOf(values[name])));

  function offerMoves(index: number): void {
    const moveTo = (place: number) => () => list.move(index, place);
    openMenu(
      [
        index > 0 && { label: t('moveFirst'), icon: 'star-outline', onPress: moveTo(0) },
        index > 1 && { label: t('moveEarlier'), icon: 'arrow-back', onPress: moveTo(index - 1) },
        index < urls.length - 1 && { label: t('moveLater'), icon: 'arrow-forward', onPress: moveTo(index + 1) },
      ],
      t('numbered', { number: index + 1, total: urls.length }),
    );
  }

  const hasOrder = urls.length > 1;
  const counter = max > 1 && (
    <Text as="caption" tone="muted">
      {urls.length} / {max}
    </Text>
  );
  return (
    <Labelled label={label} hint={hasOrder ? t('orderHint') : hint} error={fieldState.error?.message} aside={counter}>
      <Row wrap style={styles.tiles}>
        {urls.map((url, index) => (
          <PhotoTile
            key={url}
            url={url}
            action={
              hasOrder
                ? { label: t('reorder', { number: index + 1 }), onPress: () => offerMoves(index) }
                : { label: t('replace'), onPress: () => list.pick(max, { replace: true }) }
            }
            badge={hasOrder ? String(index + 1) : undefined}
            upload={uploads[url]}
            onRetry={() => list.upload(url)}
            onRemove={() => list.remove(index)}
          />
        ))}
        {urls.length < max && <AddPhotoTile onPress={() => list.pick(max)} />}
      </Row>
      <UploadFailures urls={urls} uploads={uploads} />
    </Labelled>
  );
}

/** A field that holds a list of photos. Submitting its form waits for their uploads. */
export function PhotosField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return <PhotoPicker {...props} toValue={(urls) => urls} />;
}

/** A field that holds one photo or null. */
export function PhotoField<Values extends FieldValues>(props: Omit<Props<Values>, 'max'>): ReactElement {
  return <PhotoPicker {...props} max={1} toValue={([url]) => url ?? null} />;
}

const styles = StyleSheet.create({
  tiles: { rowGap: spacing.sm },
  thumbnail: { width: 48, height: 48, borderRadius: corner.small },
});
