import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGpaState } from '../../hooks/gpa/useGpa';
import { i18n } from '../../locales/i18n';
import type { RejectedEdit } from '../../stores/gpa/rejections';
import { getReplicas } from '../../stores/gpa/replicas';
import { MAX_COURSE_COUNT, MAX_TERM_COUNT } from '../../utils/gpa/limits';
import { joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { formatCredits, getGradeLabel } from './labels';

/** Names what the edit held, so that the user can enter it again, and why it was refused. */
function describeRejection({ edit, code, termName, courseName }: RejectedEdit): { title: string; message: string } {
  const { grade, credits } = 'course' in edit ? edit.course : {};
  const subject = joinDetails(
    'termName' in edit ? edit.termName : termName,
    courseName,
    grade && getGradeLabel(grade),
    credits !== undefined && formatCredits(credits),
  );
  const limit = code === 'too_many_terms' ? MAX_TERM_COUNT : MAX_COURSE_COUNT;
  return { title: subject || i18n.t('gpa.rejection.settings'), message: i18n.t(`gpa.rejection.${code}`, { limit }) };
}

export function RejectionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { rejections } = useGpaState();

  function dismissRejections(): void {
    onClose();
    void getReplicas().current.dismissRejections();
  }

  return (
    <Sheet title={t('gpa.rejection.title', { count: rejections.length })} onClose={onClose}>
      {rejections.map((rejection) => (
        <Notice key={rejection.edit.id} icon="alert-circle" tone="warning" {...describeRejection(rejection)} />
      ))}
      <Button label={t('gpa.rejection.dismiss')} onPress={dismissRejections} />
    </Sheet>
  );
}
