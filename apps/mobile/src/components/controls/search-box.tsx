import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';

interface Props extends InputBoxProps {
  /** Both the placeholder and the name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, trailing, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        input.value ? (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => input.onChangeText('')}
          />
        ) : (
          trailing
        )
      }
      {...input}
    />
  );
}
