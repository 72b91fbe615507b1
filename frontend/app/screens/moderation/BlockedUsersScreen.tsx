import type { ReactElement } from 'react';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';

export function BlockedUsersScreen(): ReactElement {
  return <Screen header={<Header title="BlockedUsers" />} />;
}
