import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { saveRoutingRulesContract } from '../../../../domain/intake/contracts';
import type { MailSource } from '../../../../domain/intake/MailSource';
import type {
  RoutingRule,
  RoutingRuleSet,
} from '../../../../domain/intake/RoutingRule';
import { RuleRow } from '../../../components/intake/RuleRow';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Stack,
  useConfirm,
} from '../../../components/ui';
import { useCommand } from '../../../hooks/useCommand';
import { RuleSheet } from './RuleSheet';

function createEmptyRule(): RoutingRule {
  return {
    id: createUuid(),
    name: '',
    sourceId: null,
    senders: null,
    phrases: null,
    unitId: '',
    priority: 'normal',
  };
}

/** Puts `rule` at `index`, in place of any rule with the same id. */
function upsertRuleAtIndex(
  rules: RoutingRule[],
  rule: RoutingRule,
  index: number,
): RoutingRule[] {
  const others = rules.filter(({ id }) => id !== rule.id);
  return [...others.slice(0, index), rule, ...others.slice(index)];
}

export function RuleList({
  ruleSet: { id: siteId, rules, version },
  sources,
}: {
  ruleSet: RoutingRuleSet;
  sources: MailSource[];
}) {
  const { t } = useTranslation(['intake', 'common']);
  const confirm = useConfirm();
  const [edited, setEdited] = useState<{
    rule: RoutingRule;
    index: number;
  } | null>(null);
  const command = useCommand(saveRoutingRulesContract, {
    onSuccess: () => setEdited(null),
  });
  const saveRules = (nextRules: RoutingRule[]) =>
    command.mutate({ siteId, version, rules: nextRules });

  async function deleteRule({ id, name }: RoutingRule): Promise<void> {
    const title = t('rules.deleteTitle', { name });
    if (
      await confirm({
        title,
        confirmLabel: t('common:actions.delete'),
        destructive: true,
      })
    ) {
      saveRules(rules.filter(rule => rule.id !== id));
    }
  }

  function closeSheet(): void {
    command.reset();
    setEdited(null);
  }

  const addAction = {
    label: t('rules.add'),
    icon: 'plus' as const,
    onPress: () => setEdited({ rule: createEmptyRule(), index: rules.length }),
  };

  return (
    <Stack gap="sm">
      {!edited && <ErrorNotice error={command.error} />}
      {rules.length === 0 ? (
        <EmptyState
          icon="directions-fork"
          title={t('rules.emptyTitle')}
          message={t('rules.emptyMessage')}
          action={addAction}
        />
      ) : (
        <Button variant="outline" {...addAction} />
      )}
      {rules.map((rule, index) => (
        <RuleRow
          key={rule.id}
          rule={rule}
          sourceName={sources.find(({ id }) => id === rule.sourceId)?.name}
          canMoveUp={index > 0 && !command.isPending}
          canMoveDown={index < rules.length - 1 && !command.isPending}
          onMove={offset =>
            saveRules(upsertRuleAtIndex(rules, rule, index + offset))
          }
          onEdit={() => setEdited({ rule, index })}
          onDelete={() => deleteRule(rule)}
        />
      ))}
      {edited && (
        <RuleSheet
          rule={edited.rule}
          siteId={siteId}
          sources={sources}
          busy={command.isPending}
          error={command.error}
          onSubmit={rule =>
            saveRules(upsertRuleAtIndex(rules, rule, edited.index))
          }
          onClose={closeSheet}
        />
      )}
    </Stack>
  );
}
