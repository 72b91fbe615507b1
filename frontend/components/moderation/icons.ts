import type { Schemas } from '../../services/api/types';
import type { IconName } from '../ui/Icon';

export const REASON_ICONS: Record<Schemas['ReportReason'], IconName> = {
  spam: 'megaphone',
  abuse: 'hand-left',
  false_info: 'alert-circle',
  other: 'ellipsis-horizontal-circle',
};

export const TARGET_ICONS: Record<Schemas['ModerationTargetType'], IconName> = {
  review: 'star',
  post: 'newspaper',
  comment: 'chatbubble',
  listing: 'book',
  message: 'chatbubbles',
  user: 'person',
  assistant_turn: 'sparkles',
  university: 'business',
  professor: 'school',
  course: 'library',
  correction: 'create',
};

export const ACTION_ICONS: Record<Schemas['ModerationAction'], IconName> = {
  hide: 'eye-off',
  restore: 'eye',
  dismiss: 'checkmark-done',
  suspend: 'lock-closed',
  reinstate: 'lock-open',
  approve: 'checkmark-circle',
  reject: 'close-circle',
  reopen: 'refresh',
  correct: 'create',
  merge: 'git-merge',
};
