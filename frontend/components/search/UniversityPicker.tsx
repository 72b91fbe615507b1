import type { ReactElement } from 'react';

export function UniversityPicker(_: {
  label: string;
  value: { id: string; name: string; nameAr?: string } | null;
  onChange: (university: { id: string; name: string; nameAr?: string }) => void;
  error?: string;
}): ReactElement | null {
  return null;
}
