import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BrandMark } from '../components/ui';
import { useSession } from '../context/SessionContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';
import { useLayout } from '../theme/useLayout';
import {
  listDestinations,
  listOverflowDestinations,
  type TabName,
} from './destinations';
import { NavigationItem } from './NavigationItem';

interface TabListProps extends Pick<BottomTabBarProps, 'navigation'> {
  focusedName: string | undefined;
}

function TabList({ focusedName, navigation }: TabListProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { isWide } = useLayout();
  const { user } = useSession();

  const overflowNames = isWide ? [] : listOverflowDestinations(user);
  const tabNames: TabName[] = listDestinations(user).filter(
    name => !overflowNames.includes(name),
  );
  if (overflowNames.length > 0) {
    tabNames.push('More');
  }
  const selectedName = tabNames.find(name => name === focusedName) ?? 'More';

  return (
    <View
      role="tablist"
      aria-label={t('navigation')}
      style={isWide ? styles.railItems : styles.bottomItems}
    >
      {tabNames.map(name => (
        <NavigationItem
          key={name}
          name={name}
          countedNames={name === 'More' ? overflowNames : [name]}
          isSelected={name === selectedName}
          isInRail={isWide}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

// The navigator renders its bar on every layout and state change.
const MemoizedTabList = memo(TabList);

/** A rail with every destination in a wide window; otherwise at most five bottom tabs. */
export function NavigationBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps) {
  const styles = useStyles();
  const { sizes } = useTheme();
  const { isWide } = useLayout();
  const tabList = (
    <MemoizedTabList
      focusedName={state.routes[state.index]?.name}
      navigation={navigation}
    />
  );
  const padding = { paddingLeft: insets.left, paddingBottom: insets.bottom };
  return isWide ? (
    <View style={[styles.rail, padding, { paddingTop: insets.top }]}>
      <ScrollView
        contentContainerStyle={styles.railContent}
        showsVerticalScrollIndicator={false}
      >
        <BrandMark size={sizes.avatar} />
        {tabList}
      </ScrollView>
    </View>
  ) : (
    <View style={[styles.bottomBar, padding, { paddingRight: insets.right }]}>
      {tabList}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  rail: {
    backgroundColor: colors.surface,
    borderEndWidth: sizes.border,
    borderColor: colors.border,
  },
  railContent: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.smd,
  },
  railItems: { gap: spacing.xs, minWidth: 2 * spacing.xxl + spacing.sm },
  bottomBar: {
    backgroundColor: colors.surface,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  bottomItems: { flexDirection: 'row', paddingTop: spacing.xs },
}));
