import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { GpaSummaryCard } from '../gpa/GpaSummaryCard';
import { RecentListingsCard } from '../market/RecentListingsCard';

export function HomeSidePanel(): ReactElement {
  return (
    <View className="w-[42%] max-w-[380px]">
      <ScrollView showsVerticalScrollIndicator={false}>
        <View className="gap-3.5 pb-5 pe-5 pt-1">
          <GpaSummaryCard />
          <RecentListingsCard />
        </View>
      </ScrollView>
    </View>
  );
}
