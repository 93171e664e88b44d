import { thumbnailOf } from '@hanin/contract/media';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { SERVER_URL } from '@/services/server-url';
import { usePalette } from '@/theme/styles';
import { heldUri } from './held-photos';
import { HELD, isHeld, pickedPhotos } from './photos';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'blurRadius' | 'onLoad'> {
  /** A path on the server, or what `pickPhotos` gave. */
  url: string;
  thumbnail?: boolean;
  /** Left out, the photo is decoration. */
  label?: string;
}

/** Where a held photo can be read: the picked original at first, and the compressed copy once there is one. */
function useLocalUri(url: string): string | undefined {
  const [stored, setStored] = useState<{ url: string; uri: string | undefined }>();
  useEffect(() => {
    if (!isHeld(url)) return;
    void Promise.resolve(pickedPhotos.get(url)?.prepared)
      .then(() => heldUri(url.slice(HELD.length)))
      .then((uri) => setStored({ url, uri }));
  }, [url]);
  return stored?.url === url ? stored.uri : pickedPhotos.get(url)?.source.uri;
}

export function Photo({ url, thumbnail, label = '', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const localUri = useLocalUri(url);
  const path = thumbnail ? thumbnailOf(url) : url;
  // A signature changes daily, and the cached picture outlives it.
  const source = isHeld(url) ? localUri : { uri: SERVER_URL + path, cacheKey: path.split('?')[0] };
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
