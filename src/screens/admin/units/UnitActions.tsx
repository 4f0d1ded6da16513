import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { retireUnitContract } from '../../../../domain/admin/contracts';
import type { Unit } from '../../../../domain/organisation/Unit';
import {
  Button,
  ErrorNotice,
  ListRow,
  Section,
  Sheet,
  Text,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCommand } from '../../../hooks/useCommand';
import { UnitField } from '../../organisation/UnitPicker';

type RetirementMode = 'merge' | 'retire';

interface RetirementProps {
  unit: Unit;
  onRetired(message: string): void;
}

function RetirementSheet({
  unit,
  mode,
  onRetired,
  onClose,
}: RetirementProps & { mode: RetirementMode; onClose(): void }) {
  const { t } = useTranslation('admin');
  const { siteIds } = useSession().user;
  const isMerge = mode === 'merge';
  const [successorUnitId, setSuccessorUnitId] = useState(
    isMerge ? null : unit.parentUnitId,
  );
  const { mutate, isPending, error } = useCommand(retireUnitContract);
  const finishRetirement = () => {
    onClose();
    onRetired(t(`units.${mode}.done`, { name: unit.name }));
  };
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        label={t(`units.${mode}.confirm`)}
        busy={isPending}
        disabled={isMerge && !successorUnitId}
        onPress={() =>
          mutate(
            { unitId: unit.id, successorUnitId, isMerge },
            { onSuccess: finishRetirement },
          )
        }
      />
    </>
  );
  return (
    <Sheet
      visible
      title={t(`units.${mode}.label`)}
      subtitle={unit.name}
      onClose={onClose}
      footer={footer}
    >
      <Text color="secondary">{t(`units.${mode}.explanation`)}</Text>
      <UnitField
        alwaysVisible
        clearable={!isMerge}
        label={t('fields.successor')}
        value={successorUnitId}
        onChange={setSuccessorUnitId}
        siteIds={siteIds}
        isSelectable={candidate => !candidate.path.includes(unit.id)}
      />
    </Sheet>
  );
}

export function UnitActions({
  hasUnsavedInput,
  ...props
}: RetirementProps & { hasUnsavedInput: boolean }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const [openMode, setOpenMode] = useState<RetirementMode | null>(null);
  const { id: parentUnitId, siteId } = props.unit;
  const getRowProps = (mode: RetirementMode) => ({
    title: t(`units.${mode}.label`),
    subtitle: hasUnsavedInput
      ? t('editor.saveFirst')
      : t(`units.${mode}.description`),
    disabled: hasUnsavedInput,
    onPress: () => setOpenMode(mode),
  });
  return (
    <Section flush title={t('units.reorganise')}>
      <ListRow
        icon="plus"
        title={t('units.addChild')}
        onPress={() => navigation.push('UnitEditor', { parentUnitId, siteId })}
      />
      <ListRow icon="call-merge" {...getRowProps('merge')} />
      <ListRow
        destructive
        icon="archive-arrow-down-outline"
        {...getRowProps('retire')}
      />
      {openMode && (
        <RetirementSheet
          {...props}
          mode={openMode}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Section>
  );
}
