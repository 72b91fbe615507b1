import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../stores/session';
import { EmptyState } from '../ui/EmptyState';

/** Explains, in place of its children, to anyone but an active moderator who opens a link to them. */
export function ModeratorGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (user?.role === 'moderator' && user.status === 'active') return children;

  return (
    <EmptyState
      icon="shield-half"
      title={t('moderation.moderatorsOnly')}
      message={t('moderation.moderatorsOnlyMessage')}
      action={{ label: t('common.goBack'), onPress: navigation.goBack }}
    />
  );
}
