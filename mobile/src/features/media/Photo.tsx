import { thumbnailOf } from '@hanin/contract/media';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { SERVER_URL } from '@/services/server-url';
import { usePalette } from '@/theme/styles';
import { heldUri } from './held-photos';
import { HELD } from './photos';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'blurRadius' | 'onLoad'> {
  /** A path on the server, or what `pickPhotos` gave. */
  url: string;
  thumbnail?: boolean;
  /** Left out, the photo is decoration. */
  label?: string;
}

export function Photo({ url, thumbnail, label = '', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const [localUri, setLocalUri] = useState<string>();
  const isHeld = url.startsWith(HELD);
  useEffect(() => {
    if (isHeld) void heldUri(url.slice(HELD.length)).then(setLocalUri);
  }, [isHeld, url]);

  const path = thumbnail ? thumbnailOf(url) : url;
  // A signature changes daily, and the cached picture outlives it.
  const source = isHeld ? localUri : { uri: SERVER_URL + path, cacheKey: path.split('?')[0] };
  return (
    <Image
      source={source}
      recyclingKey={url}
      alt={label}
      accessibilityLabel={label}
      style={[{ backgroundColor: palette.sunken }, style]}
      {...rest}
    />
  );
}
