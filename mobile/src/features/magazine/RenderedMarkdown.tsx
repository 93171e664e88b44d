import { PHOTO_PATH } from '@hanin/contract/media';
import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { openOutside, withLinks } from '@/components/LinkedText';
import { Text } from '@/components/Text';
import { findLinks } from '@/lib/links';
import { corner, PHONE_TEXT_LAYOUT, spacing, textRoles } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { ArticleImage } from './ArticleImage';
import { OUTSIDE_ADDRESS, parser } from './markdown-parser';

const heading: RenderFunction = (node, children, _parents, styles) => (
  // The article's title is the first level.
  <View key={node.key} role="heading" aria-level={Math.max(2, node.markup.length)} style={styles.heading}>
    {children}
  </View>
);

const rules: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  // An image from another site would tell that site who is reading, so only its description shows.
  image: ({ key, attributes: { src, alt } }) =>
    PHOTO_PATH.test(src) ? (
      <ArticleImage key={key} url={src} label={alt} />
    ) : (
      <Text key={key} tone="muted">
        {alt || src}
      </Text>
    ),
  link: ({ key, attributes: { href } }, children) =>
    OUTSIDE_ADDRESS.test(href) ? (
      <Text key={key} role="link" onPress={() => openOutside(href)}>
        {children}
      </Text>
    ) : (
      children
    ),
  // Editors are staff, so their links open without the question that a member's link asks.
  text: ({ key, content }, _children, parents, styles, inherited) => (
    <NativeText key={key} style={inherited}>
      {parents.some(({ type }) => type === 'link')
        ? content
        : withLinks(content, findLinks(content, true), openOutside, styles.link)}
    </NativeText>
  ),
  // A tap on a photo opens the viewer, so a link around one is dropped.
  blocklink: (_node, children) => children,
};

export function RenderedMarkdown({ source }: { source: string }): ReactElement {
  return (
    <Markdown markdownit={parser} rules={rules} style={useStyles()}>
      {source}
    </Markdown>
  );
}

const useStyles = themedStyles((palette) => {
  const code = { backgroundColor: palette.sunken, borderWidth: 0, fontSize: textRoles.detail.fontSize };
  return {
    body: { fontSize: 16, lineHeight: 27, color: palette.text },
    textgroup: PHONE_TEXT_LAYOUT,
    paragraph: { marginTop: spacing.sm, marginBottom: spacing.sm },
    heading: { marginTop: spacing.lg },
    heading1: textRoles.headline,
    heading2: textRoles.title,
    heading3: textRoles.heading,
    heading4: textRoles.label,
    heading5: textRoles.label,
    heading6: textRoles.label,
    link: { color: palette.accent },
    blockquote: {
      marginLeft: 0,
      marginVertical: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderColor: palette.accent,
      backgroundColor: palette.sunken,
    },
    hr: { marginVertical: spacing.lg, backgroundColor: palette.hairline },
    code_inline: { ...code, padding: 2 },
    code_block: { ...code, borderRadius: corner.small },
    fence: { ...code, borderRadius: corner.small },
    table: { marginVertical: spacing.sm, borderColor: palette.outline },
    tr: { borderColor: palette.hairline },
    th: { fontWeight: '700' },
  };
});
