import type { ReactElement } from 'react';

import { ListCard, RadioRow, Sheet, type SheetProps } from '@/components/ui';

interface OptionSheetProps<Value> extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title'> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice that applies and closes on selection. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListCard>
        {options.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
