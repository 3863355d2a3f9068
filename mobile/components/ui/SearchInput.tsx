import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

export const SEARCH_BAR_CLASSES =
  'min-h-12 flex-row items-center gap-2 rounded-full border border-border bg-surface pl-4 pr-1';

interface SearchInputProps extends Pick<TextInputProps, 'autoFocus' | 'onFocus' | 'onBlur' | 'defaultValue'> {
  label: string;
  placeholder?: string;
  onChangeText?: (text: string) => void;
  /** Called by the search key, and with an empty string by the clear button. */
  onSubmit?: (text: string) => void;
}

export function SearchInput({ label, placeholder = label, onChangeText, onSubmit, ...inputProps }: SearchInputProps) {
  const { t } = useTranslation();
  const inputRef = useRef<NativeTextInput>(null);
  const [text, setText] = useState(inputProps.defaultValue ?? '');

  function handleChange(newText: string) {
    setText(newText);
    onChangeText?.(newText);
  }

  function clearText() {
    inputRef.current?.clear();
    handleChange('');
    onSubmit?.('');
  }

  return (
    <View className={SEARCH_BAR_CLASSES}>
      <Icon icon={Search} size={18} tone="foreground-muted" />
      <TextInput
        {...inputProps}
        ref={inputRef}
        aria-label={label}
        placeholder={placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={handleChange}
        onSubmitEditing={() => onSubmit?.(text.trim())}
      />
      {text !== '' && <IconButton icon={X} variant="plain" label={t('common.clear')} onPress={clearText} />}
    </View>
  );
}
