import { reportTarget$, type ReportTarget } from '../../stores/moderation/reportSheet';
import { session$ } from '../../stores/session';
import { runAsStudent } from '../account/access';

export function openReportSheet(target: ReportTarget): void {
  const openSheet = (): void => void reportTarget$.set(target);
  // A suspended user cannot report, but the sheet still lets them block.
  if (target.author && session$.user.peek()?.status === 'suspended') openSheet();
  else runAsStudent(openSheet);
}
