import { Tabs } from 'expo-router';
import TabBar from '../../../components/Navigation/TabBar';

const SCREEN_OPTIONS = { headerShown: false };

export default function TabsLayout() {
    return <Tabs screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />} />;
}
