import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clearRecentSearches, useRecentSearches } from '../../hooks/search/useRecentSearches';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { SectionHeader } from '../ui/SectionHeader';

export function RecentSearches({ onSearch }: { onSearch: (text: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const searches = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('search.recent')}
        action={
          <Button variant="link" label={t('search.clearRecent')} onPress={clearRecentSearches} className="min-w-11" />
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        {searches.map((text) => (
          <Chip key={text} icon="time-outline" label={text} onPress={() => onSearch(text)} />
        ))}
      </View>
    </View>
  );
}
