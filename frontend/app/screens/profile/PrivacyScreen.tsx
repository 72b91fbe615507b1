import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalDocument } from '../../../components/profile/LegalDocument';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('account.privacy')}
      icon="lock-closed"
      content={t('profile.privacy', { returnObjects: true })}
    />
  );
}
