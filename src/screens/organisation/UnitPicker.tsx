import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { UNITS, type Unit } from '../../../domain/organisation/Unit';
import { PickerField, PickerList, type FormBinding } from '../../components/ui';
import { useSoleUnit } from '../../hooks/organisation/useSoleChoice';
import { useUnit } from '../../hooks/organisation/useUnit';
import { useUnitChoices } from '../../hooks/organisation/useUnitChoices';
import type { NameCursor } from '../../repositories/organisation/nameSearch';
import type { UnitScope } from '../../repositories/organisation/unitRepository';
import {
  useFilteredSource,
  useIdField,
  usePickerFieldProps,
  useSoleSelection,
  type EntityFieldProps,
  type EntityListProps,
  type FormBoundProps,
} from './pickerParts';

interface UnitFieldProps extends EntityFieldProps<Unit>, UnitScope {
  /** Keeps the field visible with one possible unit, where "none" is a real alternative. */
  alwaysVisible?: boolean;
}

function useUnitListProps(
  scope: UnitScope,
  isSelectable?: (unit: Unit) => boolean,
) {
  const { t } = useTranslation('admin');
  const source = useFilteredSource<Unit, NameCursor>(
    {
      queryKey: [UNITS.name, scope],
      loadPage: useUnitChoices(scope),
      describeItem: unit => ({
        id: unit.id,
        title: unit.name,
        subtitle: [
          scope.siteIds?.length !== 1 && unit.siteName,
          unit.managerName,
        ]
          .filter(Boolean)
          .join(' · '),
        icon: 'sitemap-outline',
      }),
    },
    isSelectable,
  );
  return { source, emptyMessage: t('picker.noUnits') };
}

/** It fills its parent, such as a Sheet with `scroll={false}`. */
export function UnitPickerList({
  siteIds,
  includesRetired,
  isSelectable,
  ...props
}: EntityListProps<Unit> & UnitScope) {
  const listProps = useUnitListProps(
    { siteIds, includesRetired },
    isSelectable,
  );
  return <PickerList {...listProps} {...props} />;
}

/** With one possible unit the field disappears, and a required one chooses that unit. */
export function UnitField({
  siteIds,
  includesRetired,
  isSelectable,
  alwaysVisible = false,
  ...props
}: UnitFieldProps) {
  const scope = { siteIds, includesRetired };
  const listProps = useUnitListProps(scope, isSelectable);
  const fieldProps = usePickerFieldProps(
    props,
    useUnit(props.value),
    unit => unit.name,
  );
  const isHidden = useSoleSelection(useSoleUnit(scope), {
    ...props,
    isSelectable,
  });
  return isHidden && !alwaysVisible ? null : (
    <PickerField {...listProps} {...fieldProps} />
  );
}

export function FormUnitField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & FormBoundProps<UnitFieldProps>) {
  return <UnitField {...useIdField({ control, name })} {...props} />;
}
