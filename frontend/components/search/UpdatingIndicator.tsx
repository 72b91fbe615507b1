import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTheme } from '../../theme/ThemeProvider';

/** Floats at the top of its parent while a list still shows the items of the previous text or filter. */
export function UpdatingIndicator({ query }: { query: { isPlaceholderData: boolean } }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The delay keeps it from flashing on a fast connection.
  const isSlow = useDebouncedValue(query.isPlaceholderData);
  if (!isSlow || !query.isPlaceholderData) return null;
  return (
    <View className="absolute top-2 self-center rounded-full border border-outline bg-surface p-2.5">
      <ActivityIndicator color={colors.link} aria-label={t('common.loading')} />
    </View>
  );
}
