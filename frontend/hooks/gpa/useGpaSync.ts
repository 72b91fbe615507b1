export function useGpaSync(): void {}
