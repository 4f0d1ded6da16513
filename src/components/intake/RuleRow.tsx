import { useTranslation } from 'react-i18next';
import type { RoutingRuleSet } from '../../../domain/intake/RoutingRule';
import { Chip, IconButton, Row, RowCard, Text } from '../ui';

interface RuleRowProps {
  rule: RoutingRuleSet['rules'][number];
  /** Undefined if the rule's mailbox was removed. */
  sourceName: string | undefined;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove(offset: 1 | -1): void;
  onEdit(): void;
  onDelete(): void;
}

export function RuleRow({
  rule,
  sourceName,
  canMoveUp,
  canMoveDown,
  onMove,
  onEdit,
  onDelete,
}: RuleRowProps) {
  const { t } = useTranslation(['intake', 'mail']);
  const { name, senders, phrases, sourceId } = rule;
  const conditions = [
    senders && t('rules.whenSender', { senders }),
    phrases && t('rules.whenPhrase', { phrases }),
    sourceId &&
      t('rules.whenSource', { name: sourceName ?? t('rules.removedSource') }),
  ];
  const footer = (
    <Row justify="flex-end" gap="xxs">
      <IconButton
        icon="arrow-up"
        label={t('rules.moveUp', { name })}
        disabled={!canMoveUp}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('rules.moveDown', { name })}
        disabled={!canMoveDown}
        onPress={() => onMove(1)}
      />
      <IconButton
        icon="delete-outline"
        label={t('rules.delete', { name })}
        onPress={onDelete}
      />
    </Row>
  );
  return (
    <RowCard tone="brand" footer={footer} onPress={onEdit}>
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="bodySmall" color="secondary">
        {conditions.filter(Boolean).join('\n')}
      </Text>
      <Row wrap gap="xs">
        <Chip tone="brand" icon="arrow-right" label={rule.unitName} />
        {rule.priority === 'urgent' && (
          <Chip tone="danger" label={t('mail:priority.urgent')} />
        )}
      </Row>
    </RowCard>
  );
}
