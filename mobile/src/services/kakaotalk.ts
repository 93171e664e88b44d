import { Platform } from 'react-native';

/** KakaoTalk opens links in a web view of its own, where Google refuses to sign in and downloads fail. */
export function isInsideKakaoTalk(): boolean {
  return Platform.OS === 'web' && /KAKAOTALK/i.test(navigator.userAgent);
}

/** Asks KakaoTalk to open one of our addresses in the phone's own browser. */
export function openOutsideKakaoTalk(path: string): void {
  const { href } = new URL(path, window.location.origin);
  window.location.assign(`kakaotalk://web/openExternal?url=${encodeURIComponent(href)}`);
}
