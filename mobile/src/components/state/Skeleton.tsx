import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue, type ViewStyle } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { corner, spacing, THUMBNAIL } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { HairlineRow } from '../HairlineRow';
import { Column } from '../layout/Stack';

function Block(style: ViewStyle): ReactElement {
  return <View style={[{ borderRadius: corner.large, backgroundColor: usePalette().sunken }, style]} />;
}

function Lines({ widths }: { widths: DimensionValue[] }): ReactElement[] {
  return widths.map((width, index) => <Block key={index} width={width} height={13} marginVertical={spacing.xs} />);
}

const disc = (size: number): ReactElement => <Block width={size} height={size} borderRadius={corner.round} />;

const article = (
  <Column gap="xs">
    <Block width="70%" height={24} marginVertical={spacing.md} />
    <Lines widths={['40%', '100%', '100%', '60%']} />
  </Column>
);

/** What each kind of content looks like before it arrives, and how often that is repeated. */
const SHAPES = {
  textRows: {
    repeat: 4,
    outline: (
      <HairlineRow>
        <Lines widths={['25%', '85%', '45%']} />
      </HairlineRow>
    ),
  },
  coverRows: {
    repeat: 4,
    outline: (
      <HairlineRow start={<Block width={THUMBNAIL} height={THUMBNAIL} />}>
        <Lines widths={['30%', '85%', '45%', '65%']} />
      </HairlineRow>
    ),
  },
  avatarRows: {
    repeat: 6,
    outline: (
      <HairlineRow start={disc(44)}>
        <Lines widths={['40%', '75%']} />
      </HairlineRow>
    ),
  },
  page: { repeat: 1, outline: article },
  coverPage: {
    repeat: 1,
    outline: (
      <>
        <View style={{ marginHorizontal: -spacing.gutter }}>
          <Block aspectRatio={2} borderRadius={0} />
        </View>
        {article}
      </>
    ),
  },
  profile: {
    repeat: 1,
    outline: (
      <Column gap="lg" style={{ paddingTop: spacing.lg }}>
        <HairlineRow unlined start={disc(72)}>
          <Lines widths={['45%', '70%']} />
        </HairlineRow>
        <Block height={84} />
        <Block height={96} />
      </Column>
    ),
  },
  bubbles: {
    repeat: 3,
    outline: (
      <>
        <HairlineRow unlined start={disc(36)}>
          <Block width="60%" height={40} />
        </HairlineRow>
        <Block width="45%" height={40} alignSelf="flex-end" marginVertical={spacing.sm} />
      </>
    ),
  },
} satisfies Record<string, { repeat: number; outline: ReactElement }>;

export type SkeletonShape = keyof typeof SHAPES;

interface Props {
  shape?: SkeletonShape;
  /** How many rows to draw, in place of a screenful. */
  cards?: number;
  /** For a place that already keeps the gutter. */
  bare?: boolean;
}

export function Skeleton({ shape = 'textRows', cards, bare }: Props): ReactElement {
  const t = useStrings(commonStrings);
  const { repeat, outline } = SHAPES[shape];
  return (
    <Column role="progressbar" aria-label={t('loading')} inset={!bare} style={styles.frame}>
      {Array.from({ length: cards ?? repeat }, (_, index) => (
        <View key={index}>{outline}</View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { flexShrink: 1, overflow: 'hidden' } });
