import type { ReactElement } from 'react';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { IconButton } from '../IconButton';
import { openMenu } from './store';

interface Props {
  items: Parameters<typeof openMenu>[0];
  label?: string;
  /** For a row or a card, where it should not draw the eye. */
  quiet?: boolean;
}

/** The three dots that open an item's actions. */
export function MenuButton({ items, label, quiet }: Props): ReactElement {
  const t = useStrings(commonStrings);
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={label ?? t('menu')}
      onPress={() => openMenu(items)}
      {...(quiet && { size: 20, tone: 'muted' })}
    />
  );
}
