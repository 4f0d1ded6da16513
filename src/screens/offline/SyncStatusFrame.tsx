import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConsumedInsets, Icon, Text, Touchable } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { useSyncStatus, type SyncStatus } from './useSyncStatus';

function SyncBanner({ tone, icon, text, hasQueue }: SyncStatus) {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} style={styles.text}>
        {text}
      </Text>
    </>
  );
  return (
    <View
      role="status"
      aria-live="polite"
      style={{
        backgroundColor: tones[tone].tint,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {hasQueue ? (
        <Touchable
          feedback="fade"
          accessibilityHint={t('banner.hint')}
          onPress={() => navigation.navigate('Queue')}
          style={styles.banner}
        >
          {content}
          <Icon name="chevron-right" tone={tone} />
        </Touchable>
      ) : (
        <View style={styles.banner}>{content}</View>
      )}
    </View>
  );
}

/** Shows the offline strip and the queue banner above every screen. */
export function SyncStatusFrame({ children }: PropsWithChildren) {
  const styles = useStyles();
  const status = useSyncStatus();
  return (
    <View style={styles.frame}>
      {status && <SyncBanner {...status} />}
      <ConsumedInsets top={status !== null}>{children}</ConsumedInsets>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  frame: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flexShrink: 1 },
}));
