import { useEffect } from 'react';
import { queryClient } from '../../services/queryClient';
import { RESYNC_EVENT } from '../../services/socket';
import { postKeys, storePollUpdate } from '../../services/timeline/postCache';
import { startClock } from '../../stores/timeline/clock';
import { useSocketEvent } from '../useSocketEvent';

/** Keeps the vote counts and the close times of cached polls current. */
export function useLivePolls(): void {
  useSocketEvent('poll:update', storePollUpdate);
  useSocketEvent(RESYNC_EVENT, () =>
    queryClient.invalidateQueries({ queryKey: postKeys.all }, { cancelRefetch: false }),
  );
  useEffect(() => startClock(), []);
}
