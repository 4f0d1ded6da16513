import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  /** Runs once the menu has closed, so it may open a sheet or a system picker. */
  onPress: () => void;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A menu that the caller opens. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const styles = useStyles();
  const chosenAction = useRef<MenuAction | null>(null);

  const chooseAction = (action: MenuAction) => {
    chosenAction.current = action;
    sheetProps.onClose();
  };
  const runChosenAction = () => {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  };

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <View style={styles.rows}>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface ActionMenuProps {
  actions: readonly MenuAction[];
  /** The button's screen-reader label and the menu's title. */
  label?: string;
  icon?: IconName;
}

/** An icon button with its menu. Renders nothing without actions. */
export function ActionMenu({
  actions,
  label,
  icon = 'dots-horizontal',
}: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('actions.more');
  if (actions.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton icon={icon} label={title} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  rows: { marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
}));
