import type { ReactElement } from 'react';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';

export function MyPostsScreen(): ReactElement {
  return <Screen header={<Header title="MyPosts" />} />;
}
