import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { StyleSheet } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { spacing } from '@/theme/metrics';
import { Input } from './Input';

/** How long typing must pause before it is searched for. */
export const TYPING_PAUSE_MS = 300;

/** Reports what is typed once the typing pauses, and an empty search when it goes away. */
export function SearchBox({
  placeholder,
  onSearch,
}: {
  placeholder: string;
  onSearch: (query: string) => void;
}): ReactElement {
  const t = useStrings(commonStrings);
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);
  const [settled] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  useEffect(() => search(settled), [settled]);
  useEffect(() => () => search(''), []);
  return (
    <Input
      autoFocus
      aria-label={t('search')}
      placeholder={placeholder}
      returnKeyType="search"
      value={text}
      onChangeText={setText}
      style={styles.box}
    />
  );
}

const styles = StyleSheet.create({ box: { marginHorizontal: spacing.gutter, marginTop: spacing.md } });
