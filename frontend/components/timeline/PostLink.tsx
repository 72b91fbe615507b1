import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../services/api/errors';
import { getLinkHost } from '../../utils/timeline/link';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function PostLink({ link }: { link: string }): ReactElement {
  const { t } = useTranslation();
  const host = getLinkHost(link);
  return (
    <Touchable
      role="link"
      aria-label={t('timeline.openLink', { host })}
      onPress={() => void openURL(link).catch(showError)}
      className="min-h-12 flex-row items-center gap-2.5 rounded-input bg-surface px-3.5"
    >
      <Icon name="link-outline" tone="link" />
      {/* The end of a host names its owner, so a long one loses its beginning. */}
      <Text weight="medium" tone="link" numberOfLines={1} ellipsizeMode="head" className="flex-1">
        {host}
      </Text>
      <Icon name="open-outline" size={16} tone="muted" />
    </Touchable>
  );
}
