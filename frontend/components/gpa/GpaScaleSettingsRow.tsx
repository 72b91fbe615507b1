import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGpaState } from '../../hooks/gpa/useGpa';
import { SettingsRow } from '../ui/SettingsRow';
import { getScaleLabel } from './labels';
import { ScaleSheet } from './ScaleSheet';

export function GpaScaleSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { record, loadStatus } = useGpaState();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="speedometer"
        label={t('gpa.scale')}
        value={getScaleLabel(record.scale)}
        onPress={() => setIsOpen(loadStatus === 'loaded')}
      />
      {isOpen && <ScaleSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
