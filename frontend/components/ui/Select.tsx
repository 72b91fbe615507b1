import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useTheme } from '../../theme/ThemeProvider';
import { getFontFamily, getTextAlign } from '../../theme/typography';
import { containsIgnoringMarks } from '../../utils/text';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { SearchField } from './SearchField';
import type { Option } from './SegmentedControl';
import { Text } from './Text';

type SelectProps<Value extends string> = Omit<FieldProps, 'counter'> & {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  isSearchable?: boolean;
  /** Draws a filter pill with this icon and no label above it. Give it a width with className. */
  pillIcon?: IconName;
};

function OptionSearch({ onSearch }: { onSearch: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <View className="border-b border-outline p-2">
      <SearchField
        placeholder={t('common.search')}
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          onSearch(newText);
        }}
      />
    </View>
  );
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  placeholder,
  isSearchable = false,
  pillIcon,
  ...fieldProps
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const textStyle = { fontSize: pillIcon ? 13 : 15, color: colors.foreground, textAlign: getTextAlign(isRtl) };
  const startIcon = pillIcon ? (
    <View className="me-1.5">
      <Icon name={pillIcon} size={16} />
    </View>
  ) : null;
  const endIcon = <Icon name="chevron-down" size={16} tone="muted" />;
  // The library reverses its row in a right-to-left layout, which undoes React Native's mirroring.
  const [leftIcon, rightIcon] = I18nManager.isRTL ? [endIcon, startIcon] : [startIcon, endIcon];
  return (
    <Field label={pillIcon ? undefined : label} {...fieldProps}>
      <Dropdown
        accessibilityLabel={label}
        data={options}
        labelField="label"
        valueField="value"
        value={value ?? null}
        onChange={(option: Option<Value>) => onChange(option.value)}
        placeholder={placeholder ?? t('common.choose')}
        search={isSearchable}
        searchQuery={(searchText, optionLabel) => containsIgnoringMarks(optionLabel, searchText)}
        renderInputSearch={(onSearch) => <OptionSearch onSearch={onSearch} />}
        mode={isSearchable ? 'modal' : 'default'}
        backgroundColor={isSearchable ? 'rgba(0, 0, 0, 0.5)' : undefined}
        autoScroll={false}
        fontFamily={getFontFamily(pillIcon ? 'medium' : 'regular', isRtl)}
        activeColor={colors.outline}
        style={{
          minHeight: pillIcon ? 44 : 48,
          paddingHorizontal: 14,
          borderRadius: pillIcon ? 22 : 14,
          borderWidth: 1,
          borderColor: fieldProps.error ? colors.danger : colors.surface,
          backgroundColor: colors.surface,
        }}
        containerStyle={{
          ...(isSearchable && { width: 300, height: 420 }),
          borderRadius: 14,
          borderColor: colors.outline,
          backgroundColor: colors.surface,
          overflow: 'hidden',
        }}
        selectedTextStyle={textStyle}
        selectedTextProps={{ numberOfLines: 1 }}
        placeholderStyle={{ ...textStyle, color: pillIcon ? colors.foreground : colors.muted }}
        renderLeftIcon={() => leftIcon}
        renderRightIcon={() => rightIcon}
        renderItem={(option: Option<Value>, isSelected) => (
          <View className="min-h-12 justify-center px-4 py-2">
            <Text weight={isSelected ? 'semibold' : 'regular'}>{option.label}</Text>
          </View>
        )}
      />
    </Field>
  );
}
