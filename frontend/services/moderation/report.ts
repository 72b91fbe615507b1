import type { Schemas } from '../api/types';

export type ReportTarget = {
  targetType: Schemas['ReportTargetType'];
  targetId: string;
  /** The item's author, when the app may know it; the sheet then also offers to block them. */
  author?: Schemas['UserSummary'];
};

export function openReportSheet(_target: ReportTarget): void {}

export function confirmBlock(_user: Schemas['UserSummary']): void {}

export function openMerge(_entry: {
  type: 'professor' | 'course';
  id: string;
  name: string;
  universityId: string;
}): void {}
