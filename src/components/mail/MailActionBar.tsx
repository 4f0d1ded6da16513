import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { ActionMenu, Button, Row, type IconName } from '../ui';
import { EVENT_APPEARANCES } from './eventAppearance';
import type { DetailAction, RankedActions } from './mailActions';

const PHONE_BUTTON_COUNT = 2;
const TABLET_BUTTON_COUNT = 3;

function getActionIcon(action: DetailAction): IconName {
  switch (action) {
    case 'reply':
      return 'reply-outline';
    case 'reviseLetter':
      return 'file-edit-outline';
    case 'delete':
      return 'delete-outline';
    default:
      return EVENT_APPEARANCES[action].icon;
  }
}

interface MailActionBarProps extends RankedActions {
  disabled: boolean;
  onAction: (action: DetailAction) => void;
}

export function MailActionBar({
  primary,
  others,
  disabled,
  onAction,
}: MailActionBarProps) {
  const { t } = useTranslation('mail');
  const { sizes } = useTheme();
  const isPhone = useLayout().width < sizes.readableWidth;
  const outlineCount =
    (isPhone ? PHONE_BUTTON_COUNT : TABLET_BUTTON_COUNT) - (primary ? 1 : 0);

  const describeAction = (action: DetailAction) => ({
    label: t(`actions.${action}.label`),
    icon: getActionIcon(action),
    disabled,
    onPress: () => onAction(action),
  });
  const menuActions = others.slice(outlineCount).map(action => ({
    ...describeAction(action),
    destructive: action === 'delete',
  }));

  return (
    <Row>
      <ActionMenu actions={menuActions} />
      <Row fill wrap justify="flex-end">
        {others
          .slice(0, outlineCount)
          .reverse()
          .map(action => (
            <Button
              key={action}
              grow={isPhone}
              variant={action === 'reject' ? 'dangerOutline' : 'outline'}
              {...describeAction(action)}
            />
          ))}
        {primary && <Button grow={isPhone} {...describeAction(primary)} />}
      </Row>
    </Row>
  );
}
