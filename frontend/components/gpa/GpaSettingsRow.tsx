import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGpa } from '../../hooks/gpa/useGpa';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { SettingsRow } from '../ui/SettingsRow';

export function GpaSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gpa } = useGpa().summary.cumulative;
  return (
    <SettingsRow
      icon="school"
      label={t('gpa.calculator')}
      value={gpa === null ? undefined : formatGpa(gpa)}
      onPress={() => navigation.navigate('Gpa')}
    />
  );
}
