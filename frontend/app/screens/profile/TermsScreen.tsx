import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalDocument } from '../../../components/profile/LegalDocument';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('account.terms')}
      icon="document-text"
      content={t('profile.terms', { returnObjects: true })}
    />
  );
}
