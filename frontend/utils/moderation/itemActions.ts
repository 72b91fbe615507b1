import type { Schemas } from '../../services/api/types';

type TargetType = Schemas['ModerationTargetType'];

export function canHide(targetType: TargetType): boolean {
  return ['review', 'post', 'comment', 'listing', 'message'].includes(targetType);
}

/** An assistant reply has no author to suspend. */
export function canSuspend(targetType: TargetType): boolean {
  return canHide(targetType) || targetType === 'user';
}
