import { mediaErrors } from '@hanin/contract/media';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Labelled } from '@/components/form/Labelled';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/layout/Stack';
import { toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStrings } from '@/i18n/strings';
import type { Bound } from '@/lib/forms';
import { isRefusal, messageOf } from '@/services/api';
import { corner } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Photo } from './Photo';
import { HELD, uploadPhoto } from './photos';
import { pickPhotos } from './pick-photos';
import { photoStrings } from './strings';

/** Uploads run one at a time, and count towards `useIsUploading`. */
export const UPLOAD = { mutationKey: ['upload'], scope: { id: 'upload' } };

/** For holding a form's submit button back. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: UPLOAD.mutationKey }) > 0;
}

const UNUSABLE = [mediaErrors.not_a_photo, mediaErrors.photo_too_large];

interface UploadProps {
  uri: string;
  onDone: (url: string) => void;
  /** The server will never take this file, so a retry is no use. */
  onRefused: () => void;
}

/** Covers a photo that is still on the device, and uploads it. */
function Upload({ uri, onDone, onRefused }: UploadProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(photoStrings);
  const [progress, setProgress] = useState(0);
  const { mutate, isError } = useMutation({
    ...UPLOAD,
    mutationFn: () => uploadPhoto(uri, setProgress),
    onSuccess: (url) => onDone(url),
    onError(error) {
      toast(messageOf(error));
      if (UNUSABLE.some((kind) => isRefusal(error, kind))) onRefused();
    },
  });
  useEffect(() => mutate(), [mutate]);

  return isError ? (
    <Touchable aria-label={t('retry')} onPress={() => mutate()} style={styles.cover}>
      <Icon name="refresh" size={24} tone="danger" />
    </Touchable>
  ) : (
    <View role="progressbar" aria-label={t('uploading')} style={styles.cover}>
      <Text as="kicker">{Math.round(progress * 100)}%</Text>
    </View>
  );
}

interface PickerProps {
  label: string;
  max: number;
  urls: string[];
  error?: string;
  onChange: (urls: string[]) => void;
}

/** A photo stays in the form's value as a local URI until it is uploaded, so a draft keeps it. */
function PhotoPicker({ label, max, urls, error, onChange }: PickerProps): ReactElement {
  const styles = useStyles();
  const t = useStrings(photoStrings);
  // Picking and uploading take time, in which the list may change or a photo be taken out.
  const latest = useRef(urls);
  useEffect(() => void (latest.current = urls), [urls]);
  function change(edit: (current: string[]) => string[]): void {
    latest.current = edit(latest.current);
    onChange(latest.current);
  }
  const add = (picked: string[]): void => change((current) => [...current, ...picked].slice(0, max));
  const remove = (url: string): void => change((current) => current.filter((each) => each !== url));
  const counter = max > 1 && (
    <Text as="caption" tone="muted">
      {urls.length} / {max}
    </Text>
  );
  return (
    <Labelled label={label} error={error} aside={counter}>
      <Row wrap>
        {urls.map((url) => (
          <View key={url} style={styles.tile}>
            <Photo url={url} thumbnail label={t('photo')} style={StyleSheet.absoluteFill} />
            {url.startsWith(HELD) && (
              <Upload
                uri={url}
                onRefused={() => remove(url)}
                onDone={(uploaded) => change((current) => current.map((each) => (each === url ? uploaded : each)))}
              />
            )}
            <View style={styles.remove}>
              <View style={styles.disc} />
              <IconButton icon="close" size={16} label={t('remove')} onPress={() => remove(url)} />
            </View>
          </View>
        ))}
        {urls.length < max && (
          <Touchable
            aria-label={t('add')}
            style={styles.tile}
            onPress={() => void pickPhotos(max - urls.length).then(add)}
          >
            <Icon name="camera-outline" size={26} tone="muted" />
          </Touchable>
        )}
      </Row>
    </Labelled>
  );
}

export function PhotosField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<Values> & { label: string; max: number }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return <PhotoPicker {...rest} urls={field.value ?? []} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
}: Bound<Values> & { label: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <PhotoPicker
      label={label}
      max={1}
      urls={field.value ? [field.value] : []}
      onChange={([url]) => field.onChange(url ?? null)}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.card,
    opacity: 0.85,
  },
  remove: { position: 'absolute', top: -6, right: -6 },
  disc: {
    position: 'absolute',
    top: 11,
    left: 11,
    width: 22,
    height: 22,
    borderRadius: corner.round,
    backgroundColor: palette.card,
  },
}));
