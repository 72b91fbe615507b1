import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmSuspension, reverseDecision } from '../../hooks/moderation/decisionWrites';
import { formatAge } from '../../locales/format';
import type { Schemas } from '../../services/api/types';
import { formatEntryName } from '../../services/ratings/labels';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { StatusLabel } from '../ui/StatusLabel';
import { CardHeading } from './CardHeading';
import { ContentQuote } from './ContentQuote';
import { DecisionButtons } from './DecisionButtons';
import { FieldChanges } from './FieldChanges';
import { ACTION_ICONS, TARGET_ICONS } from './icons';

type Decision = Schemas['Decision'];

const RESTRICTIVE_ACTIONS: Schemas['ModerationAction'][] = ['hide', 'suspend', 'reject'];

async function reverseIfConfirmed(decision: Decision): Promise<void> {
  if (decision.reversal === 'suspend' && !(await confirmSuspension(decision.authorName))) return;
  await reverseDecision(decision.id);
}

export function DecisionCard({ decision }: { decision: Decision }): ReactElement {
  const { t } = useTranslation();
  const { action, targetType, content, entry, mergedInto, reversal } = decision;
  const moderatorName = decision.isAutomatic
    ? t('moderation.log.automatic')
    : (decision.moderatorName ?? t('moderation.log.formerModerator'));
  const authorName = targetType === 'review' ? t('moderation.queue.anonymous') : decision.authorName;
  const targetLabel = joinDetails(
    t(`moderation.targets.${targetType}`),
    entry ? formatEntryName(entry) : authorName,
    !content && !entry && t('moderation.log.deleted'),
  );

  return (
    <Card role="article">
      <CardHeading
        icon={ACTION_ICONS[action]}
        tone={RESTRICTIVE_ACTIONS.includes(action) ? 'danger' : 'success'}
        title={t(`moderation.outcomes.${action}`)}
        subtitle={joinDetails(moderatorName, formatAge(decision.createdAt))}
      />
      <StatusLabel icon={TARGET_ICONS[targetType]} label={targetLabel} tone="foreground" />
      {mergedInto && <StatusLabel icon="arrow-forward" label={formatEntryName(mergedInto)} tone="foreground" />}
      {content && <ContentQuote targetType={targetType} content={content} isExcerpt />}
      <FieldChanges changes={decision.changes} />
      {reversal && (
        <DecisionButtons
          choices={[
            {
              label: t(reversal === 'correct' ? 'common.undo' : `moderation.actions.${reversal}`),
              icon: 'arrow-undo',
              variant: 'secondary',
              run: () => reverseIfConfirmed(decision),
            },
          ]}
        />
      )}
    </Card>
  );
}
