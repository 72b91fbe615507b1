import { useEffect, useEffectEvent } from 'react';
import { subscribeToEvent } from '../services/socket';

/** Calls listener for each server event with the given name while the component is mounted. */
export function useSocketEvent<Data>(event: string, listener: (data: Data) => void): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToEvent<Data>(event, (data) => handleEvent(data)), [event]);
}
