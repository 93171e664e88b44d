import { useEffect, useState } from 'react';
import { memberStorage, onChangeInOtherTab } from '@/services/member-storage';

/** Like `useState` for typed text, but kept on the device under `key` and the same in every browser tab. */
export function useTextDraft(key: string): [text: string, setText: (text: string) => void] {
  const [text, setText] = useState(() => memberStorage.get<string>(key) ?? '');
  useEffect(() => onChangeInOtherTab(key, () => setText(memberStorage.get<string>(key) ?? '')), [key]);

  function write(typed: string): void {
    setText(typed);
    void (typed ? memberStorage.set(key, typed) : memberStorage.remove(key));
  }
  return [text, write];
}
