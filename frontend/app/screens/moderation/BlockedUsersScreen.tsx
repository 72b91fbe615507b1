import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Header } from '../../../components/ui/Header';
import { Notice } from '../../../components/ui/Notice';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useBlockedUsers } from '../../../hooks/moderation/queries';
import { formatDate } from '../../../locales/format';
import type { Schemas } from '../../../services/api/types';
import { unblockUser } from '../../../services/moderation/blocks';
import { useIsOffline } from '../../../stores/network';

function BlockedUserRow({ user }: { user: Schemas['BlockedUser'] }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const unblock = useMutation({ mutationFn: unblockUser });

  return (
    <View className="flex-row flex-wrap items-center justify-end gap-3 border-b border-outline py-3">
      <Avatar name={user.displayName} size={44} />
      <View className="min-w-[36%] flex-1">
        <Text variant="label">{user.displayName}</Text>
        <Text variant="caption" tone="muted">
          {t('moderation.block.since', { date: formatDate(user.blockedAt) })}
        </Text>
      </View>
      <Button
        label={t('moderation.block.unblock')}
        variant="secondary"
        isCompact
        isDisabled={isOffline}
        isLoading={unblock.isPending && unblock.variables.id === user.id}
        onPress={() => unblock.mutate(user)}
      />
    </View>
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedUsers();

  return (
    <Screen header={<Header title={t('moderation.block.title')} />} savedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <BlockedUserRow user={item} />}
        ListHeaderComponent={
          query.data?.length ? (
            <View className="py-2">
              <Notice icon="ban" message={t('moderation.block.explanation')} />
            </View>
          ) : null
        }
        empty={
          <EmptyState
            icon="ban"
            title={t('moderation.block.emptyTitle')}
            message={t('moderation.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
