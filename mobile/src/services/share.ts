import { Share } from 'react-native';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export function shareLink(title: string, url: string): Promise<void> {
  return shareText(`${title}\n${url}`);
}
