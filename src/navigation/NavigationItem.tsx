import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Icon,
  MAX_BADGE_COUNT,
  Text,
  Touchable,
} from '../components/ui';
import { useBadgeTotal } from '../store/badgeCountState';
import { createThemedStyles } from '../theme/createThemedStyles';
import { TAB_ICONS, type TabName } from './destinations';

/** Five labels must fit across a phone. iOS shows larger ones in its large content viewer. */
const MAX_LABEL_SCALE = 1.15;

interface NavigationItemProps {
  name: TabName;
  /** The destinations whose counts the badge adds up. */
  countedNames: TabName[];
  isSelected: boolean;
  isInRail: boolean;
  onPress(): void;
}

export function NavigationItem({
  name,
  countedNames,
  isSelected,
  isInRail,
  onPress,
}: NavigationItemProps) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const count = useBadgeTotal(countedNames);
  const label = t(`destinations.${name}`);
  const total = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count;
  const tone = isSelected ? 'brand' : undefined;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        count > 0 ? t('destinationWithCount', { label, total }) : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      feedback="fade"
      onPress={onPress}
      style={[styles.item, !isInRail && styles.bottomItem]}
    >
      <View style={[styles.indicator, isSelected && styles.selected]}>
        <Icon name={TAB_ICONS[name]} size="lg" color="secondary" tone={tone} />
        <View style={styles.badge}>
          <Badge count={count} />
        </View>
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color="secondary"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, spacing, tones }) => ({
  item: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.xs },
  bottomItem: { flex: 1 },
  indicator: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
  },
  selected: { backgroundColor: tones.brand.tint },
  badge: { position: 'absolute', top: -spacing.xs, start: spacing.xl },
}));
