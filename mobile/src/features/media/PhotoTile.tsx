import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStrings } from '@/i18n/strings';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Photo } from './Photo';
import { describeFailure, type Upload, type Uploads } from './photo-list';
import { isUnusable } from './photos';
import { photoStrings } from './strings';

interface Props {
  url: string;
  /** What a tap on the photo does, unless its upload can be retried. */
  action?: { label: string; onPress: () => void };
  /** A word in the photo's corner, shown once it is uploaded. */
  badge?: string;
  upload?: Upload;
  onRetry: () => void;
  onRemove: () => void;
}

/** One photo in a form, with the progress or the failure of its upload. */
export function PhotoTile({ url, action, badge, upload, onRetry, onRemove }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings(photoStrings);
  const hasFailed = upload?.error !== undefined;
  const canRetry = hasFailed && !isUnusable(upload.error);
  const tap = canRetry ? { label: t('retry'), onPress: onRetry } : action;
  const photo = <Photo url={url} thumbnail style={StyleSheet.absoluteFill} />;
  const percent = Math.round((upload?.progress ?? 0) * 100);
  return (
    <View style={[styles.tile, hasFailed && styles.failed]}>
      {tap ? (
        <Touchable aria-label={tap.label} onPress={tap.onPress} style={StyleSheet.absoluteFill}>
          {photo}
        </Touchable>
      ) : (
        photo
      )}
      {hasFailed && (
        <View style={styles.mark}>
          <Icon name={canRetry ? 'refresh' : 'alert-circle-outline'} size={22} tone="danger" />
        </View>
      )}
      {upload && !hasFailed && (
        <View role="progressbar" aria-label={t('uploading')} aria-valuenow={percent} style={styles.badge}>
          <Text as="caption">{percent}%</Text>
        </View>
      )}
      {!upload && !!badge && (
        <View style={styles.badge}>
          <Text as="caption">{badge}</Text>
        </View>
      )}
      <View style={styles.remove}>
        <View style={styles.disc} />
        <IconButton icon="close" size={16} label={t('remove')} onPress={onRemove} />
      </View>
    </View>
  );
}

export function AddPhotoTile({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={useStrings(photoStrings)('add')} style={useStyles().tile} onPress={onPress}>
      <Icon name="camera-outline" size={26} tone="muted" />
    </Touchable>
  );
}

/** A line for each photo whose upload failed. */
export function UploadFailures({ urls, uploads }: { urls: string[]; uploads: Uploads }): ReactNode {
  return urls.map(
    (url, index) =>
      uploads[url]?.error !== undefined && (
        <Text key={url} as="detail" tone="danger" role="alert">
          {describeFailure(url, index, uploads[url].error)}
        </Text>
      ),
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.small,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  failed: { borderWidth: 2, borderColor: palette.danger },
  mark: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.card,
  },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: corner.round,
    backgroundColor: palette.card,
    pointerEvents: 'none',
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
