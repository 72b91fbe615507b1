import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalizedName } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { openEntry } from '../../services/search/openEntry';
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
        <Text variant="figure" role="heading">
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {detail ? <Text tone="muted">{detail}</Text> : null}
          {detail && university ? <Text tone="muted">·</Text> : null}
          {university && (
            <Touchable
              role="link"
              onPress={() => openEntry({ type: 'university', id: university.id })}
              className="-my-2.5 max-w-full py-2.5"
            >
              <Text weight="semibold" tone="link">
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
