import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FigureKind, FigureSheet } from '../../../components/gpa/FigureSheet';
import { GpaHeader } from '../../../components/gpa/GpaHeader';
import { GpaSkeleton } from '../../../components/gpa/GpaSkeleton';
import { OverviewCard } from '../../../components/gpa/OverviewCard';
import { PlanningSection } from '../../../components/gpa/PlanningSection';
import { PlanNotice } from '../../../components/gpa/PlanNotice';
import { SyncNotices } from '../../../components/gpa/SyncNotices';
import { TermList } from '../../../components/gpa/TermList';
import { TermSheet } from '../../../components/gpa/TermSheet';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { useRefreshControl } from '../../../components/ui/useRefreshControl';
import { useGpa, useGpaState, useIsGpaLoading } from '../../../hooks/gpa/useGpa';
import { syncGpa } from '../../../services/gpa/edits';
import { getReplicas } from '../../../stores/gpa/replicas';
import { showToast } from '../../../stores/overlays';
import { MAX_TERM_COUNT } from '../../../utils/gpa/limits';
import { getCurrentTarget, isRecordEmpty } from '../../../utils/gpa/record';

export function GpaScreen(): ReactElement {
  const { t } = useTranslation();
  const { record, summary } = useGpa();
  const { loadStatus } = useGpaState();
  const isLoading = useIsGpaLoading();
  const refreshControl = useRefreshControl(syncGpa);
  const [openSheet, setOpenSheet] = useState<'term' | FigureKind>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const target = getCurrentTarget(record);

  function addTerm(): void {
    if (summary.terms.length < MAX_TERM_COUNT) setOpenSheet('term');
    else showToast({ message: t('gpa.rejection.too_many_terms', { limit: MAX_TERM_COUNT }), tone: 'error' });
  }

  function renderContent(): ReactElement {
    if (isLoading) return <GpaSkeleton />;
    if (loadStatus === 'failed') {
      const action = { label: t('common.retry'), onPress: () => getReplicas().current.load().then(syncGpa) };
      return (
        <EmptyState icon="alert" title={t('common.errorTitle')} message={t('gpa.sync.readFailed')} action={action} />
      );
    }
    return (
      <>
        <SyncNotices />
        {isRecordEmpty(record) ? (
          <EmptyState icon="school" title={t('gpa.emptyTitle')} message={t('gpa.emptyMessage')} />
        ) : (
          <OverviewCard onEditTarget={() => setOpenSheet('target')} />
        )}
        {target && <PlanNotice target={target} />}
        <TermList />
        <PlanningSection onEdit={setOpenSheet} />
      </>
    );
  }

  return (
    <ScrollScreen
      header={<GpaHeader />}
      refreshControl={refreshControl}
      footer={<Button icon="add" label={t('gpa.term.add')} isDisabled={loadStatus !== 'loaded'} onPress={addTerm} />}
    >
      {renderContent()}
      {openSheet === 'term' && <TermSheet onClose={closeSheet} />}
      {openSheet && openSheet !== 'term' && <FigureSheet kind={openSheet} onClose={closeSheet} />}
    </ScrollScreen>
  );
}
