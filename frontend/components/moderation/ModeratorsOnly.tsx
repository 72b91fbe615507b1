import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

/** What anyone but an active moderator sees after opening a link to the queue. */
export function ModeratorsOnly(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="shield-half"
      title={t('moderation.moderatorsOnly')}
      message={t('moderation.moderatorsOnlyMessage')}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
