import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { applyActions, confirmSuspension, type ModerationTarget } from '../../hooks/moderation/decisionWrites';
import type { Schemas } from '../../services/api/types';
import { canHide, canSuspend } from '../../utils/moderation/itemActions';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { StatusLabel } from '../ui/StatusLabel';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { ContentQuote } from './ContentQuote';
import { DecisionButtons, type DecisionChoice } from './DecisionButtons';
import { REASON_ICONS, TARGET_ICONS } from './icons';

type Content = Schemas['ContentPreview'];

async function suspendIfConfirmed(target: ModerationTarget, content: Content): Promise<void> {
  if (!(await confirmSuspension(content.author?.displayName))) return;
  const actions = canHide(target.targetType) ? (['hide', 'suspend'] as const) : (['suspend'] as const);
  await applyActions(...actions.map((action) => ({ ...target, action })));
}

function listChoices(target: ModerationTarget, content: Content, t: TFunction): DecisionChoice[] {
  const isHideable = canHide(target.targetType);
  const keepAction = content.isHidden ? 'restore' : 'dismiss';
  const choices: DecisionChoice[] = [
    {
      label: t(`moderation.actions.${keepAction}`),
      variant: 'secondary',
      run: () => applyActions({ ...target, action: keepAction }),
    },
  ];
  if (isHideable) {
    const label = t(content.isHidden ? 'moderation.queue.keepHidden' : 'moderation.actions.hide');
    choices.push({ label, run: () => applyActions({ ...target, action: 'hide' }) });
  }
  if (canSuspend(target.targetType) && !content.isAuthorSuspended) {
    choices.push({
      label: t(isHideable ? 'moderation.queue.hideAndSuspend' : 'moderation.actions.suspend'),
      variant: isHideable ? 'link' : 'danger',
      run: () => suspendIfConfirmed(target, content),
    });
  }
  return choices;
}

function ReasonRow({ summary }: { summary: Schemas['ReasonSummary'] }): ReactElement {
  const { t } = useTranslation();
  const label = joinDetails(
    t(`moderation.reasons.${summary.reason}`),
    t('moderation.queue.reportCount', { count: summary.reportCount }),
  );
  return (
    <View className="gap-1">
      <StatusLabel icon={REASON_ICONS[summary.reason]} label={label} tone="danger" />
      {summary.notes.map((note, index) => (
        <View key={index} className="ms-1.5 self-start border-s-2 border-outline ps-3">
          <Text variant="caption" tone="muted" align="content">
            {note}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ReportedItemCard({ item, content }: { item: Schemas['QueueItem']; content: Content }): ReactElement {
  const { t } = useTranslation();
  const { targetType, targetId, reasons } = item;
  const authorName = targetType === 'review' ? t('moderation.queue.anonymous') : content.author?.displayName;

  return (
    <Card role="article">
      <CardHeading
        icon={TARGET_ICONS[targetType]}
        title={t(`moderation.targets.${targetType}`)}
        subtitle={authorName}
      />
      {content.isHidden && <StatusLabel icon="eye-off" label={t('common.hidden')} tone="warning" />}
      <ContentQuote targetType={targetType} content={content} />
      {reasons.map((summary) => (
        <ReasonRow key={summary.reason} summary={summary} />
      ))}
      {reasons.length === 0 && <StatusLabel icon="information-circle" label={t('moderation.queue.noReports')} />}
      {content.isAuthorSuspended && (
        <StatusLabel icon="lock-closed" label={t('moderation.queue.authorSuspended')} tone="warning" />
      )}
      <DecisionButtons choices={listChoices({ targetType, targetId }, content, t)} />
    </Card>
  );
}
