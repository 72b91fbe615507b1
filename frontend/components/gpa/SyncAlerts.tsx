import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGpaState } from '../../hooks/gpa/useGpa';
import { getReplicas } from '../../stores/gpa/replicas';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RejectionSheet } from './RejectionSheet';

type AlertRowProps = { tone: 'warning' | 'danger'; message: string; actionLabel: string; onPress: () => void };

function AlertRow({ tone, message, actionLabel, onPress }: AlertRowProps): ReactElement {
  return (
    <View aria-live="polite" className="px-5 pb-2">
      <Touchable
        aria-label={`${message}, ${actionLabel}`}
        onPress={() => onPress()}
        className="min-h-11 flex-row items-center gap-3 rounded-button bg-surface px-4 py-2"
      >
        <Icon name="alert-circle" tone={tone} />
        <Text variant="caption" weight="medium" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} className="flex-1">
          {message}
        </Text>
        <Text variant="caption" weight="semibold" tone="link" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {actionLabel}
        </Text>
      </Touchable>
    </View>
  );
}

/** Failures of an edit. They go outside the scrolling content, because the edit can be far down the list. */
export function SyncAlerts(): ReactElement {
  const { t } = useTranslation();
  const { rejections, hasWriteFailed } = useGpaState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {hasWriteFailed && (
        <AlertRow
          tone="danger"
          message={t('gpa.sync.writeFailed')}
          actionLabel={t('common.retry')}
          onPress={() => getReplicas().current.save()}
        />
      )}
      {rejections.length > 0 && (
        <AlertRow
          tone="warning"
          message={t('gpa.rejection.title', { count: rejections.length })}
          actionLabel={t('gpa.rejection.show')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <RejectionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
