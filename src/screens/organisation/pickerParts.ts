import { useEffect, useEffectEvent, useId, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ButtonFieldProps, PickerSource } from '../../components/ui';
import {
  useFormField,
  type FormBinding,
} from '../../components/ui/useFormField';
import type { SoleChoice } from '../../hooks/organisation/useSoleChoice';
import type { LiveResult } from '../../hooks/useLiveSource';

export interface EntityListProps<Entity> {
  selectedId?: string | null;
  onSelect(entity: Entity): void;
  /** Rows that fail this are left out. */
  isSelectable?(entity: Entity): boolean;
}

export interface EntityFieldProps<Entity> extends Omit<
  ButtonFieldProps,
  'valueLabel' | 'onPress' | 'onClear'
> {
  value: string | null;
  /** Both arguments are null when the field is cleared. */
  onChange(id: string | null, entity: Entity | null): void;
  /** Rows that fail this are left out. */
  isSelectable?(entity: Entity): boolean;
  /** Adds a button that empties the field. It is the default for an optional field. */
  clearable?: boolean;
}

export type FormBoundProps<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

/** The props that bind an entity field to an id in a form. */
export function useIdField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output>,
) {
  const { value, onChange, error } = useFormField(binding);
  return {
    value: value || null,
    onChange: (id: string | null) => onChange(id),
    error,
  };
}

/** A predicate can't be part of a query key, so a filtered source is cached for its own component only. */
export function useFilteredSource<Entity, Cursor>(
  source: PickerSource<Entity, Cursor>,
  isSelectable: ((entity: Entity) => boolean) | undefined,
): PickerSource<Entity, Cursor> {
  const componentId = useId();
  if (!isSelectable) {
    return source;
  }
  return {
    ...source,
    queryKey: [...source.queryKey, componentId],
    loadPage: async (searchText, cursor) => {
      const page = await source.loadPage(searchText, cursor);
      return { ...page, items: page.items.filter(isSelectable) };
    },
  };
}

/** The props of a PickerField whose value is an id. `stored` is the live document with that id. */
export function usePickerFieldProps<Entity extends { id: string }>(
  { value, onChange, clearable, ...fieldProps }: EntityFieldProps<Entity>,
  stored: LiveResult<Entity | null>,
  getName: (entity: Entity) => string,
) {
  const { t } = useTranslation('admin');
  const [picked, setPicked] = useState<Entity | null>(null);
  const entity = stored.data ?? (picked?.id === value ? picked : null);
  const unknownLabel = stored.isLoading ? '…' : t('picker.nameUnavailable');
  return {
    ...fieldProps,
    selectedId: value,
    valueLabel: entity ? getName(entity) : value && unknownLabel,
    onSelect: (selected: Entity) => {
      setPicked(selected);
      onChange(selected.id, selected);
    },
    onClear:
      (clearable ?? fieldProps.optional)
        ? () => onChange(null, null)
        : undefined,
  };
}

/** Chooses the only possible entity of a required field. Returns whether the field is hidden. */
export function useSoleSelection<Entity extends { id: string }>(
  { sole, isLoading }: SoleChoice<Entity>,
  {
    value,
    onChange,
    isSelectable,
    optional,
    clearable,
    error,
  }: EntityFieldProps<Entity>,
): boolean {
  const choice = sole && (isSelectable?.(sole) ?? true) ? sole : null;
  const pendingChoice = !value && !optional && !clearable ? choice : null;
  const selectEntity = useEffectEvent((entity: Entity) =>
    onChange(entity.id, entity),
  );
  useEffect(() => {
    if (pendingChoice) {
      selectEntity(pendingChoice);
    }
  }, [pendingChoice]);
  const hasNoAlternative = choice !== null && (!value || value === choice.id);
  return !error && (isLoading || hasNoAlternative);
}
