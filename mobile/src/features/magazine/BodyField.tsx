import { ARTICLE_LIMITS, type NewArticle } from '@hanin/contract/magazine';
import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/layout/Stack';
import { isHeld } from '@/features/media/photos';
import { PhotoTile, UploadFailures } from '@/features/media/PhotoTile';
import { usePhotoList } from '@/features/media/usePhotoList';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { Form } from '@/lib/forms';
import { MarkdownText } from './MarkdownText';

const PHOTOS_AT_ONCE = 10;

const strings = defineStrings({
  body: ['본문', 'Body'],
  syntax: [
    '## 소제목, **굵게**, - 목록, [글자](https://주소)',
    '## Heading, **bold**, - list, [text](https://address)',
  ],
  preview: ['미리보기', 'Preview'],
  addImage: ['본문에 사진 넣기', 'Insert a photo'],
});

/** The Markdown, its preview, and photos uploaded into it at the caret. */
export function BodyField({ form }: { form: Form<z.input<typeof NewArticle>, NewArticle> }): ReactElement {
  const t = useStrings(strings);
  const { control } = form;
  const source = useWatch({ control, name: 'bodyMarkdown' });
  const [isPreview, setPreview] = useState(false);
  const caret = useRef(Infinity);

  const [waiting, setWaiting] = useState<string[]>([]);

  function insert(url: string): void {
    const text = form.getValues('bodyMarkdown');
    const before = `${text.slice(0, caret.current)}\n\n![](${url})\n\n`;
    form.setValue('bodyMarkdown', before + text.slice(caret.current), { shouldDirty: true });
    caret.current = before.length;
  }
  // A photo waits under the text until it is uploaded, and then moves into it.
  const { list, uploads } = usePhotoList(control, waiting, (urls) => {
    for (const url of urls) if (!isHeld(url)) insert(url);
    setWaiting(urls.filter(isHeld));
  });

  return (
    <Column gap="sm">
      {isPreview ? (
        <Labelled label={t('body')}>
          <MarkdownText source={source} />
        </Labelled>
      ) : (
        <TextField
          control={control}
          name="bodyMarkdown"
          label={t('body')}
          hint={t('syntax')}
          limit={ARTICLE_LIMITS.bodyMarkdown}
          onSelectionChange={({ nativeEvent }) => (caret.current = nativeEvent.selection.end)}
          style={styles.editor}
        />
      )}
      {waiting.length > 0 && (
        <Row wrap>
          {waiting.map((url, index) => (
            <PhotoTile
              key={url}
              url={url}
              upload={uploads[url]}
              onRetry={() => list.upload(url)}
              onRemove={() => list.remove(index)}
            />
          ))}
        </Row>
      )}
      <UploadFailures urls={waiting} uploads={uploads} />
      <Row wrap style={styles.tools}>
        <Button
          kind="quiet"
          icon="image-outline"
          label={t('addImage')}
          needsServer
          onPress={() => list.pick(PHOTOS_AT_ONCE)}
        />
        <Chip icon="eye-outline" label={t('preview')} selected={isPreview} onPress={() => setPreview(!isPreview)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ editor: { minHeight: 240 }, tools: { justifyContent: 'space-between' } });
