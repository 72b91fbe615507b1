import type { ReactElement } from 'react';
import { TabHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';

export function AssistantScreen(): ReactElement {
  return <Screen header={<TabHeader title="Assistant" />} />;
}
