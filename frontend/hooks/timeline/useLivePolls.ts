export function useLivePolls(): void {}
