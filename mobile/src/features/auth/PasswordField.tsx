import { PASSWORD_LIMIT } from '@hanin/contract/identity';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { useStrings } from '@/i18n/strings';
import type { Bound } from '@/lib/forms';
import { authStrings } from './strings';

interface Props {
  label?: string;
  /** Shows the rule, and lets a password manager offer one. */
  isNew?: boolean;
  onSubmitEditing?: () => void;
}

export function PasswordField<Values extends FieldValues>({
  label,
  isNew,
  ...rest
}: Props & Bound<Values>): ReactElement {
  const t = useStrings(authStrings);
  return (
    <TextField
      {...rest}
      label={label ?? t('password')}
      hint={isNew ? t('passwordHint', PASSWORD_LIMIT) : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  );
}
