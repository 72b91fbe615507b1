import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

type SearchFieldProps = InputProps & { value: string; placeholder: string; onChangeText: (text: string) => void };

/** `trailing` shows while the field is empty; a clear button then replaces it. */
export function SearchField({ trailing, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      label={t('common.clear')}
      variant="plain"
      tone="muted"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      aria-label={props.placeholder}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      leading={<Icon name="search" tone="muted" />}
      trailing={<View className="-me-3">{props.value ? clearButton : trailing}</View>}
      {...props}
    />
  );
}
