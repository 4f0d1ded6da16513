import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '../../../components/ui';
import { useInboxCount } from '../../../hooks/useInboxCount';
import {
  INBOX_TABS,
  type InboxFilters,
  type InboxTab,
} from '../../../repositories/mailRepository';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { InboxList, type InboxListProps } from './InboxList';

const Tabs = createBottomTabNavigator<Record<InboxTab, undefined>>();
// The navigator calls a screen's render callback on each of its own renders.
const MemoizedInboxList = memo(InboxList);

function InboxTabBar({
  state,
  navigation,
  filters,
}: BottomTabBarProps & { filters: InboxFilters }) {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const isVisible = useIsFocused();
  const counts = {
    ToProcess: useInboxCount('ToProcess', filters, { isVisible }),
    AssignedByMe: useInboxCount('AssignedByMe', filters, { isVisible }),
    Closed: useInboxCount('Closed', filters, { isVisible }),
  };
  return (
    <View style={styles.tabBar}>
      <SegmentedControl
        label={t('inbox.title')}
        options={INBOX_TABS.map(tab => ({
          value: tab,
          label: t(`inbox.${tab}.label`),
          count: counts[tab],
        }))}
        value={INBOX_TABS[state.index] ?? 'ToProcess'}
        onChange={tab => navigation.navigate(tab)}
      />
    </View>
  );
}

export function InboxTabs(listProps: Omit<InboxListProps, 'tab'>) {
  const { filters, selection } = listProps;
  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => <InboxTabBar {...props} filters={filters} />,
    [filters],
  );
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      screenListeners={{ blur: selection.endSelection }}
    >
      {INBOX_TABS.map(tab => (
        <Tabs.Screen key={tab} name={tab}>
          {() => <MemoizedInboxList tab={tab} {...listProps} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tabBar: { paddingHorizontal: spacing.md, paddingTop: spacing.smd },
}));
