import { useTranslation } from 'react-i18next';
import {
  listLetters,
  type BatchLayout,
} from '../../../domain/intake/batchLayout';
import type { PageAction } from '../../../domain/intake/pageActions';
import { Button, Row, type IconName } from '../ui';

const ACTION_ICONS: Record<PageAction, IconName> = {
  split: 'content-cut',
  join: 'link-variant',
  rotate: 'rotate-right',
  drop: 'file-remove-outline',
  keep: 'file-restore-outline',
};

interface PageToolbarProps {
  layout: BatchLayout;
  pageIndex: number;
  onAction(action: PageAction): void;
}

export function PageToolbar({ layout, pageIndex, onAction }: PageToolbarProps) {
  const { t } = useTranslation('intake');
  const isDropped = layout.pages[pageIndex]?.isDropped ?? false;
  const startedLetterIndex = listLetters(layout).findIndex(
    ([firstPage]) => firstPage.pageIndex === pageIndex,
  );
  const boundaryAction = startedLetterIndex > 0 ? 'join' : 'split';
  const actions: PageAction[] = [
    boundaryAction,
    'rotate',
    isDropped ? 'keep' : 'drop',
  ];
  return (
    <Row wrap>
      {actions.map(action => (
        <Button
          key={action}
          grow
          variant="outline"
          icon={ACTION_ICONS[action]}
          label={t(`batch.actions.${action}.label`)}
          accessibilityLabel={t(`batch.actions.${action}.description`, {
            pageNumber: pageIndex + 1,
          })}
          disabled={
            action === boundaryAction && (isDropped || startedLetterIndex === 0)
          }
          onPress={() => onAction(action)}
        />
      ))}
    </Row>
  );
}
