import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/ui/Icon';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  History: 'list',
  Charts: 'trending-up',
  Medicines: 'clock',
};

type Navigating = Pick<BottomTabBarProps, 'navigation'>;

// A change of tab is drawn in one turn, so only the two buttons that change take part in it.
const TabButton = memo(function TabButton({
  name,
  current,
  navigation,
}: Navigating & { name: string; current: boolean }): ReactElement {
  return (
    <Touchable
      aria-label={name}
      aria-current={current && 'page'}
      accessibilityState={{ selected: current }}
      onPress={() => navigation.navigate(name)}
      className="flex-1 items-center pt-1.5"
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full ${current ? 'bg-tint' : 'bg-transparent'}`}
      >
        <Icon name={ICONS[name as keyof TabRoutes]} size={22} colour={current ? 'link' : 'soft'} />
      </View>
      {/* Five controls share one line, so these labels keep their size, as in the system's tab bars. */}
      <ThemedText
        allowFontScaling={false}
        size="fixed"
        weight={current ? 'strong' : 'regular'}
        colour={current ? 'link' : 'soft'}
      >
        {name}
      </ThemedText>
    </Touchable>
  );
});

const AddButton = memo(function AddButton({ navigation }: Navigating): ReactElement {
  return (
    <Touchable
      aria-label="Add reading"
      onPress={() => navigation.navigate('AddReading')}
      className="mx-1 -mt-3 h-14 w-14 items-center justify-center rounded-full bg-main shadow-raised"
    >
      <Icon name="plus" size={28} colour="main-ink" />
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const tabs = state.routes.map(({ name }, index) => (
    <TabButton key={name} {...{ name, navigation }} current={index === state.index} />
  ));
  return (
    <View
      role="navigation"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {tabs.slice(0, 2)}
      <AddButton navigation={navigation} />
      {tabs.slice(2)}
    </View>
  );
}
