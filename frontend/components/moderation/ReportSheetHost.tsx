import type { ReactElement } from 'react';

export function ReportSheetHost(): ReactElement | null {
  return null;
}
