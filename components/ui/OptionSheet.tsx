import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';
import { Sheet } from './Sheet';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: Option<Value>[];
  /** The checked option. Leave it out for a menu of actions. */
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A single choice or a menu. It closes when an option is pressed. */
export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListItem
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            isDestructive={option.isDestructive}
            aria-selected={option.value === value}
            trailing={
              option.value === value ? <Icon name="checkmark" color="accentForeground" /> : null
            }
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
