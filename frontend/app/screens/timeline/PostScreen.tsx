import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';

export function PostScreen(_: StaticScreenProps<{ id: string }>): ReactElement {
  return <Screen header={<Header title="Post" />} />;
}
