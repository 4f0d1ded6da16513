import { useState } from 'react';
import { ButtonField, type ButtonFieldProps } from './ButtonField';
import { PickerList, type PickerListProps } from './PickerList';
import { Sheet } from './Sheet';

type PickerFieldProps<Item> = PickerListProps<Item> &
  Omit<ButtonFieldProps, 'onPress'>;

/** A field for one item of a long, searchable list. Nothing loads until it is opened. */
export function PickerField<Item>({
  source,
  selectedId,
  onSelect,
  emptyMessage,
  ...fieldProps
}: PickerFieldProps<Item>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectItem = (item: Item) => {
    setIsOpen(false);
    onSelect(item);
  };
  return (
    <>
      <ButtonField {...fieldProps} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={fieldProps.label}
        scroll={false}
        onClose={() => setIsOpen(false)}
      >
        <PickerList
          source={source}
          selectedId={selectedId}
          emptyMessage={emptyMessage}
          onSelect={selectItem}
        />
      </Sheet>
    </>
  );
}
