import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGpaState } from '../../hooks/gpa/useGpa';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { getCurrentTarget } from '../../utils/gpa/record';
import type { GpaFigure } from '../../utils/gpa/types';
import { joinDetails } from '../../utils/text';
import { SettingsRow } from '../ui/SettingsRow';
import type { FigureKind } from './FigureSheet';
import { formatCredits } from './labels';

export function PlanningSection({ onEdit }: { onEdit: (kind: FigureKind) => void }): ReactElement {
  const { t } = useTranslation();
  const { record } = useGpaState();
  const describeFigure = (figure: GpaFigure | undefined): string =>
    figure ? joinDetails(formatGpa(figure.gpa), formatCredits(figure.credits)) : t('gpa.notSet');
  return (
    <View>
      <SettingsRow
        icon="time-outline"
        label={t('gpa.starting.title')}
        value={describeFigure(record.starting)}
        onPress={() => onEdit('starting')}
      />
      <SettingsRow
        icon="flag-outline"
        label={t('gpa.target.title')}
        value={describeFigure(getCurrentTarget(record))}
        onPress={() => onEdit('target')}
      />
    </View>
  );
}
