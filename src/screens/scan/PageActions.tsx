import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  Text,
  Touchable,
  useConfirm,
  type IconName,
} from '../../components/ui';
import { createThemedStyles } from '../../theme/createThemedStyles';
import {
  movePage,
  removePage,
  rotatePage,
} from '../../usecases/scan/editPages';
import type { ScanPages } from './useScanPages';

interface PageActionsProps {
  scan: ScanPages;
  pageIndex: number;
  onRetake(): void;
}

interface PageAction {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function PageActions({ scan, pageIndex, onRetake }: PageActionsProps) {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const confirm = useConfirm();
  const { pages, updatePages } = scan;

  async function deletePage() {
    const isConfirmed = await confirm({
      title: t('deletePage', { number: pageIndex + 1 }),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await updatePages(removePage(pages, pageIndex));
    }
  }

  const actions: PageAction[] = [
    {
      icon: 'arrow-collapse-left',
      label: t('moveEarlier'),
      disabled: pageIndex === 0,
      onPress: () => updatePages(movePage(pages, pageIndex, pageIndex - 1)),
    },
    {
      icon: 'arrow-collapse-right',
      label: t('moveLater'),
      disabled: pageIndex === pages.length - 1,
      onPress: () => updatePages(movePage(pages, pageIndex, pageIndex + 1)),
    },
    {
      icon: 'rotate-right',
      label: t('rotate'),
      onPress: () => updatePages(rotatePage(pages, pageIndex)),
    },
    { icon: 'camera-retake-outline', label: t('retake'), onPress: onRetake },
    {
      icon: 'trash-can-outline',
      label: t('common:actions.delete'),
      onPress: deletePage,
    },
  ];

  return (
    <View style={styles.toolbar}>
      {actions.map(({ icon, label, disabled, onPress }) => (
        <Touchable
          key={icon}
          aria-label={label}
          style={styles.action}
          disabled={disabled || scan.operation !== null}
          onPress={onPress}
        >
          <Icon name={icon} size="lg" />
          <Text variant="caption" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  // As high as the shutter button that it replaces.
  toolbar: {
    flexDirection: 'row',
    minHeight: sizes.floatingButton + spacing.md,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
  },
}));
