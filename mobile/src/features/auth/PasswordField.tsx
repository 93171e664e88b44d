import { PASSWORD_LIMIT } from '@hanin/contract/identity';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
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
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      {...rest}
      label={label ?? t('password')}
      hint={isNew ? t('passwordHint', PASSWORD_LIMIT) : undefined}
      secureTextEntry={!isShown}
      autoCorrect={false}
      end={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          tone="muted"
          label={t(isShown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
    />
  );
}
