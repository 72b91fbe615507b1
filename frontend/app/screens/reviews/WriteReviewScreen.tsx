import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';

export function WriteReviewScreen(
  _: StaticScreenProps<{ targetType: 'university' | 'professor' | 'course'; targetId: string }>,
): ReactElement {
  return <Screen header={<Header title="WriteReview" />} />;
}
