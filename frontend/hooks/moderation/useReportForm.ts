import { z } from 'zod';
import { i18n } from '../../locales/i18n';
import { createTextSchema } from '../../locales/validation';
import { api } from '../../services/api/client';
import { getErrorMessage, hasErrorCode } from '../../services/api/errors';
import { limits } from '../../services/api/limits.gen';
import { reportReasonValues } from '../../services/api/schema.gen';
import type { Schemas } from '../../services/api/types';
import { refreshQueries } from '../../services/queryRefresh';
import type { ReportTarget } from '../../stores/moderation/reportSheet';
import { showToast } from '../../stores/overlays';
import { type DraftForm, useDraftForm } from '../useDraftForm';

const reportSchema = z.object({
  reason: z
    .enum(reportReasonValues)
    .nullable()
    .pipe(z.enum(reportReasonValues, { error: () => i18n.t('moderation.report.chooseReason') })),
  note: createTextSchema(limits.ReportRequest.note),
});

type ReportForm = DraftForm<z.input<typeof reportSchema>, { reason: Schemas['ReportReason']; note: string }>;

export function useReportForm({ targetType, targetId }: ReportTarget, onClose: () => void): ReportForm {
  const reportForm: ReportForm = useDraftForm({
    draftName: `report:${targetId}`,
    schema: reportSchema,
    defaultValues: { reason: null, note: '' },
    onSubmit: async (values, idempotencyKey) => {
      await api.post('/reports', { body: { targetType, targetId, ...values }, idempotencyKey });
      showToast({ message: i18n.t('moderation.report.sent'), tone: 'success' });
      onClose();
      // This report may be the one that hides the item.
      refreshQueries([]);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'unauthenticated')) onClose();
      else reportForm.form.setError('root', { message: getErrorMessage(error) });
    },
  });
  return reportForm;
}
