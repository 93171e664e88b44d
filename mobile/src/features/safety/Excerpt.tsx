import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { PhotoStrip } from '@/features/media/PhotoStrip';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

interface Props {
  caption: string;
  text: string | null;
  photoUrls?: string[];
  /** Sets it in red, for the part that a report is about. */
  isMarked?: boolean;
}

/** Something that a member wrote, shown as evidence. Its links stay plain text, since they may be the scam. */
export function Excerpt({ caption, text, photoUrls = [], isMarked }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isMarked && styles.marked]}>
      <Text as="caption" tone={isMarked ? 'danger' : 'muted'}>
        {caption}
      </Text>
      {!!text && <Text selectable>{text}</Text>}
      <PhotoStrip small urls={photoUrls} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { padding: spacing.md, gap: spacing.xs, borderRadius: corner.small, backgroundColor: palette.sunken },
  marked: { backgroundColor: palette.dangerFill },
}));
