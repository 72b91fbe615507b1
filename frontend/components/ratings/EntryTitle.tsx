import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { openEntry } from '../../services/search/openEntry';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type EntryTitleProps = {
  title: string;
  detail: string;
  university?: Schemas['UniversitySummary'];
  status: Schemas['EntryStatus'];
};

/** The name of an entry, a link to its university, and a notice unless it is approved. */
export function EntryTitle({ title, detail, university, status }: EntryTitleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View>
        <Text variant="figure" role="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-3">
          {detail ? (
            <Text tone="muted" className="shrink">
              {detail}
            </Text>
          ) : null}
          {university && (
            <Touchable
              role="link"
              onPress={() => openEntry({ type: 'university', id: university.id })}
              className="-my-2.5 min-h-11 max-w-full flex-row items-center gap-1.5 py-2.5"
            >
              <Icon name="school" size={15} tone="link" />
              <Text weight="semibold" tone="link" className="shrink">
                {getLocalizedName(university)}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      {status === 'pending' && (
        <Notice icon="time-outline" tone="warning" title={t('common.pending')} message={t('ratings.pendingMessage')} />
      )}
      {status === 'rejected' && (
        <Notice
          icon="close-circle-outline"
          tone="danger"
          title={t('ratings.rejectedTitle')}
          message={t('ratings.rejectedMessage')}
        />
      )}
    </View>
  );
}
