import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { ActionMenu, Button, Row, type IconName } from '../ui';
import { EVENT_APPEARANCES } from './eventAppearance';
import type { DetailAction, RankedActions } from './mailActions';

const NARROW_BUTTON_COUNT = 2;
const WIDE_BUTTON_COUNT = 3;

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
  // The bar's own width counts, because a pane beside a list can be as narrow as a phone.
  const [width, setWidth] = useState(0);
  const isNarrow = width < sizes.dialog;
  const outlineCount =
    (isNarrow ? NARROW_BUTTON_COUNT : WIDE_BUTTON_COUNT) - (primary ? 1 : 0);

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
    <Row
      justify="flex-end"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <ActionMenu actions={menuActions} />
      <Row wrap fill={isNarrow} justify="flex-end" style={styles.buttons}>
        {others
          .slice(0, outlineCount)
          .reverse()
          .map(action => (
            <Button
              key={action}
              grow={isNarrow}
              variant={action === 'reject' ? 'dangerOutline' : 'outline'}
              {...describeAction(action)}
            />
          ))}
        {primary && <Button grow={isNarrow} {...describeAction(primary)} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ buttons: { flexShrink: 1 } });
