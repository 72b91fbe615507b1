/** Shows 2 decimals, or the 3 that a typed GPA may have. An unknown GPA is a dash. */
export function formatGpa(gpa: number | null): string {
  return gpa === null ? '—' : gpa.toFixed(3).replace(/0$/, '');
}
