import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { MarketScreen } from '../screens/market/MarketScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RatingsScreen } from '../screens/search/RatingsScreen';
import { HomeScreen } from '../screens/timeline/HomeScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Ratings: { screen: RatingsScreen, linking: 'ratings' },
    Market: { screen: MarketScreen, linking: 'market' },
    Assistant: { screen: AssistantScreen, linking: 'assistant' },
    Profile: { screen: ProfileScreen, linking: 'profile' },
  },
});
