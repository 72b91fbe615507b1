import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { applyActions } from '../../hooks/moderation/decisionWrites';
import type { Schemas } from '../../services/api/types';
import { formatEntryName } from '../../services/ratings/labels';
import { formatEntryDetails } from '../../services/search/entryDetails';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { DecisionButtons } from './DecisionButtons';
import { FieldChanges } from './FieldChanges';
import { TARGET_ICONS } from './icons';

type CorrectionCardProps = { correction: Schemas['Correction']; entry: Schemas['EntryPreview'] };

export function CorrectionCard({ correction, entry }: CorrectionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const target = { targetType: 'correction', targetId: correction.id } as const;
  const approveLabel = t(correction.changes.length > 0 ? 'moderation.corrections.apply' : 'common.done');

  return (
    <Card role="article">
      <CardHeading icon={TARGET_ICONS[entry.type]} title={formatEntryName(entry)} subtitle={formatEntryDetails(entry)}>
        <IconButton
          icon="create-outline"
          variant="plain"
          label={t('moderation.entries.correct')}
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('CorrectEntry', { entry })}
        />
      </CardHeading>
      <FieldChanges changes={correction.changes} />
      {correction.note ? <Text align="content">{correction.note}</Text> : null}
      <DecisionButtons
        choices={[
          {
            label: t('moderation.actions.reject'),
            variant: 'danger',
            run: () => applyActions({ ...target, action: 'reject' }),
          },
          { label: approveLabel, run: () => applyActions({ ...target, action: 'approve' }) },
        ]}
      />
    </Card>
  );
}
