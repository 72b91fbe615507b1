import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StatusBar, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showMenu } from '../../stores/overlays';
import { buildColorVariables, useTheme } from '../../theme/ThemeProvider';
import { getFontFamily, getTextAlign, MAX_FONT_SCALE } from '../../theme/typography';
import { addDirectionMarks, isRtlLabel } from '../../utils/direction';
import { containsIgnoringMarks, hasArabic } from '../../utils/text';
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

const ACTIVATE_ACTION = [{ name: 'activate' }];

function OptionSearch({ onSearch }: { onSearch: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  return (
    // The library draws this in a Modal, which is outside the View that sets the variables.
    <View style={buildColorVariables(colors)} className="border-b border-outline p-2">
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

function renderOption({ label }: Option<string>, isSelected?: boolean): ReactElement {
  return (
    <View className="min-h-12 flex-row items-center gap-2 px-4 py-2">
      <Text weight={isSelected ? 'semibold' : 'regular'} className="flex-1">
        {label}
      </Text>
      {isSelected && <Icon name="checkmark" size={18} tone="link" />}
    </View>
  );
}

/** In a row it needs a definite or a flex width: a phone otherwise gives it the whole row. */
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
  const insets = useSafeAreaInsets();
  const shownText = options.find((option) => option.value === value)?.label ?? placeholder ?? t('common.choose');
  const textStyle = { fontSize: pillIcon ? 13 : 15, color: colors.foreground, textAlign: getTextAlign(isRtl) };

  // Only the library's row takes presses, so the two ends hold the field's padding and height.
  const startSide = (
    <View className="flex-row ps-3.5">
      {pillIcon && (
        <View className="me-1.5">
          <Icon name={pillIcon} size={16} />
        </View>
      )}
    </View>
  );
  const endSide = (
    <View className={`justify-center pe-3.5 ps-1 ${pillIcon ? 'min-h-[42px]' : 'min-h-[46px]'}`}>
      <Icon name="chevron-down" size={16} tone="muted" />
    </View>
  );
  // The library reverses its row in a right-to-left layout, which undoes React Native's mirroring.
  const [leftSide, rightSide] = I18nManager.isRTL ? [endSide, startSide] : [startSide, endSide];

  /** The library's list is one element to a screen reader, which therefore gets the options in a sheet. */
  function showOptionsMenu(): void {
    const actions = options.map((option) => ({
      label: option.label,
      isSelected: option.value === value,
      onPress: () => onChange(option.value),
    }));
    showMenu({ title: label, actions });
  }

  return (
    <Field label={pillIcon ? undefined : label} {...fieldProps}>
      <View
        accessible
        role="combobox"
        aria-label={label}
        aria-expanded={false}
        accessibilityValue={{ text: shownText }}
        accessibilityActions={ACTIVATE_ACTION}
        onAccessibilityAction={showOptionsMenu}
      >
        <Dropdown
          data={options.map((option) => ({
            ...option,
            text: addDirectionMarks(option.label, isRtlLabel(option.label, isRtl)),
          }))}
          labelField="text"
          searchField="label"
          itemAccessibilityLabelField="label"
          valueField="value"
          value={value ?? null}
          onChange={(option: Option<Value>) => onChange(option.value)}
          placeholder={shownText}
          search={isSearchable}
          searchQuery={(searchText, optionLabel) => containsIgnoringMarks(optionLabel, searchText)}
          // Without this listener the library forgets the search text when `data` changes.
          onChangeText={() => undefined}
          renderInputSearch={(onSearch) => <OptionSearch onSearch={onSearch} />}
          mode={isSearchable ? 'modal' : 'default'}
          backgroundColor={isSearchable ? 'rgba(0, 0, 0, 0.5)' : undefined}
          autoScroll={false}
          inverted={false}
          flatListProps={{ accessibilityLabel: undefined, keyboardDismissMode: 'on-drag' }}
          fontFamily={getFontFamily(pillIcon ? 'medium' : 'regular', isRtl || hasArabic(shownText))}
          activeColor={colors.outline}
          style={{
            borderRadius: pillIcon ? 22 : 14,
            borderWidth: 1,
            borderColor: fieldProps.error ? colors.danger : colors.surface,
            backgroundColor: colors.surface,
          }}
          containerStyle={{
            // The library adds Android's status bar to a position that, edge to edge, already includes it.
            top: -(StatusBar.currentHeight ?? 0),
            marginBottom: insets.bottom,
            ...(isSearchable && { width: 300, height: 420 }),
            borderRadius: 14,
            borderColor: colors.outline,
            backgroundColor: colors.surface,
            overflow: 'hidden',
          }}
          selectedTextStyle={textStyle}
          selectedTextProps={{ numberOfLines: pillIcon ? 1 : 3, maxFontSizeMultiplier: MAX_FONT_SCALE }}
          placeholderStyle={{ ...textStyle, color: pillIcon ? colors.foreground : colors.muted }}
          renderLeftIcon={() => leftSide}
          renderRightIcon={() => rightSide}
          renderItem={renderOption}
        />
      </View>
    </Field>
  );
}
