import type { ReactElement } from 'react';
import { TabHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';

export function MarketScreen(): ReactElement {
  return <Screen header={<TabHeader title="Market" />} />;
}
