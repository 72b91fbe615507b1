import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { formatDepartment, formatEntryName } from '../../services/ratings/labels';
import { openEntry } from '../../services/search/openEntry';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ComparisonHeaderProps = { professors: Schemas['Professor'][]; onRemove: (id: string) => void };

/** The largest font scale at which a long word fits a third of a phone. */
export const COLUMN_FONT_SCALE = 1.3;

/** The column headings of a comparison. */
export function ComparisonHeader({ professors, onRemove }: ComparisonHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-1">
      {professors.map((professor) => {
        const name = formatEntryName(professor);
        return (
          <View key={professor.id} className="flex-1">
            <Touchable
              aria-label={name}
              onPress={() => openEntry({ type: 'professor', id: professor.id })}
              className="items-center pt-4"
            >
              <Avatar name={name} size={48} />
              <Text
                variant="caption"
                weight="semibold"
                align="center"
                maxFontSizeMultiplier={COLUMN_FONT_SCALE}
                className="mt-2 w-full"
              >
                {name}
              </Text>
              <Text
                variant="small"
                tone="muted"
                align="center"
                maxFontSizeMultiplier={COLUMN_FONT_SCALE}
                className="w-full"
              >
                {formatDepartment(professor.department)}
              </Text>
            </Touchable>
            {professors.length > 1 && (
              <View className="absolute -top-1 start-1/2 ms-3">
                <IconButton
                  icon="close-circle"
                  variant="plain"
                  tone="muted"
                  label={t('ratings.compare.remove', { name })}
                  onPress={() => onRemove(professor.id)}
                />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
