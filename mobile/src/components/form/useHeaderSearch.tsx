import { useState, type ReactElement } from 'react';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { IconButton } from '../IconButton';
import { SearchBox } from './SearchBox';

interface Search {
  /** Undefined while nothing is searched for. */
  q: string | undefined;
  /** For the header. It opens and closes the box. */
  button: ReactElement;
  box: ReactElement | null;
}

export function useHeaderSearch(placeholder: string): Search {
  const t = useStrings(commonStrings);
  const [isOpen, setOpen] = useState(false);
  const [q, setQ] = useState('');
  return {
    q: q || undefined,
    button: (
      <IconButton
        icon={isOpen ? 'close' : 'search-outline'}
        label={t(isOpen ? 'close' : 'search')}
        onPress={() => setOpen(!isOpen)}
      />
    ),
    box: isOpen ? <SearchBox placeholder={placeholder} onSearch={setQ} /> : null,
  };
}
