import { observable } from '@legendapp/state';
import type { Schemas } from '../../services/api/types';

export type ReportTarget = {
  targetType: Schemas['ReportTargetType'];
  targetId: string;
  /** The item's author, when the app may know it; the sheet then also offers to block them. */
  author?: Schemas['UserSummary'];
};

/** The item that the report sheet is open for. */
export const reportTarget$ = observable<ReportTarget | undefined>();
