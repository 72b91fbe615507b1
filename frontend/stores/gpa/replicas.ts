import { observable, opaqueObject } from '@legendapp/state';
import { type GpaReplica, LOADING_STATE, type ReplicaState } from './GpaReplica';

/** While nobody is signed in, `current` is `guest`. */
export type Replicas = { current: GpaReplica; guest: GpaReplica };

const replicas$ = observable<Replicas | undefined>();

export function setReplicas(replicas: Replicas): void {
  replicas$.set(opaqueObject(replicas));
}

export function getReplicas(): Replicas {
  const replicas = replicas$.peek();
  if (!replicas) throw new Error('getReplicas was called before startGpaSync');
  return replicas;
}

/** Inside a Legend State selector it is tracked. */
export function getReplicaState(owner: keyof Replicas): ReplicaState {
  return replicas$.get()?.[owner].getState() ?? LOADING_STATE;
}
