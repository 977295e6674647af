import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { t } from '@/src/i18n/i18n';
import { FONT_FAMILIES } from '@/src/theme/fonts';
import { mergeClasses } from '@/src/theme/mergeClasses';
import { useColors, useThemeScheme } from '@/src/theme/ThemeContext';
import { BAR_MAX_FONT_SCALE, TEXT_VARIANTS } from '@/src/theme/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({
  value,
  placeholder,
  autoFocus,
  onChange,
}: SearchFieldProps): ReactNode {
  const colors = useColors();
  const scheme = useThemeScheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearField(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View
      className={mergeClasses(
        'min-h-12 flex-1 flex-row items-center rounded-full border bg-surface pl-3',
        isFocused ? 'border-primary-graphic' : 'border-border',
      )}
    >
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('common.search')}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        className="min-h-11 flex-1 py-0 pl-1.5 pr-0"
        style={{
          color: colors.text,
          fontFamily: FONT_FAMILIES.medium,
          fontSize: TEXT_VARIANTS.body.fontSize,
        }}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton variant="plain" icon={X} label={t('search.clear')} onPress={clearField} />
      )}
    </View>
  );
}
