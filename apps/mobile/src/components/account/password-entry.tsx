import { PASSWORD_LENGTH } from '@petcare/domain/accounts/credentials';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/icon-button';
import { FormTextEntry } from '@/components/controls/text-entry';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  isNew: boolean;
  onSubmit: () => unknown;
}

export function PasswordEntry<Values extends FieldValues>({
  isNew,
  onSubmit,
  ...entry
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormTextEntry
      {...entry}
      hint={isNew ? t('account.passwordHint', { min: PASSWORD_LENGTH.min }) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          icon={shown ? 'hide' : 'show'}
          color="textSecondary"
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
