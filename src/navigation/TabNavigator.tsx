import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { RadarIcon } from '../assets/brandIcons';
import { GroupIcon, MultiplePagesIcon, SettingsIcon } from '../assets/icons';
import { SolidDocumentsIcon, SolidPeopleIcon, SolidRadarIcon, SolidSettingsIcon } from '../assets/solidTabIcons';
import { TabBar } from '../components/molecules/TabBar';
import { DocumentsScreen } from '../screens/DocumentsScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import { RadarScreen } from '../screens/RadarScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabRoutes } from '../types/navigation';
import { renderScreenLayout } from './renderScreenLayout';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
    { label: 'Radar', icon: RadarIcon, activeIcon: SolidRadarIcon },
    { label: 'Documents', icon: MultiplePagesIcon, activeIcon: SolidDocumentsIcon },
    { label: 'People', icon: GroupIcon, activeIcon: SolidPeopleIcon },
    { label: 'Settings', icon: SettingsIcon, activeIcon: SolidSettingsIcon },
];

function renderTabBar({ state, navigation }: BottomTabBarProps) {
    const tabs = TABS.map((tab, index) => ({
        ...tab,
        isActive: index === state.index,
        onPress: () => navigation.navigate(tab.label),
    }));

    return <TabBar tabs={tabs} onScan={() => navigation.navigate('DocumentEditor', { mode: 'scan' })} />;
}

export function TabNavigator() {
    return (
        <Tab.Navigator tabBar={renderTabBar} screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
            <Tab.Screen name="Radar" component={RadarScreen} />
            <Tab.Screen name="Documents" component={DocumentsScreen} />
            <Tab.Screen name="People" component={PeopleScreen} />
            <Tab.Screen name="Settings" component={SettingsScreen} />
        </Tab.Navigator>
    );
}
