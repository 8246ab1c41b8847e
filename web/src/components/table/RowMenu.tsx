import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis, type LucideIcon } from 'lucide-react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

export interface RowMenuItem<Action> {
  action: Action;
  icon: LucideIcon;
  label: string;
  isDestructive?: boolean;
  isHidden?: boolean;
}

interface RowMenuProps<Action> {
  rowName: string;
  items: RowMenuItem<Action>[];
  onSelect: (action: Action) => void;
}

export function RowMenu<Action extends string>({
  rowName,
  items,
  onSelect,
}: RowMenuProps<Action>) {
  const { t } = useTranslation();
  const buttonRef = useRef<HTMLButtonElement>(null);

  function handleSelect(action: Action) {
    // A dialog returns the focus to its opener, and the menu item is about to unmount.
    buttonRef.current?.focus();
    onSelect(action);
  }

  return (
    <Menu position="bottom-end" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <ActionIcon
          ref={buttonRef}
          variant="subtle"
          color="gray"
          size={36}
          aria-label={t('admin.actionsFor', { name: rowName })}
        >
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {items
          .filter(item => !item.isHidden)
          .map(({ action, icon: Icon, label, isDestructive }) => (
            <Menu.Item
              key={action}
              c={isDestructive ? 'danger' : undefined}
              leftSection={<Icon size={16} />}
              onClick={() => handleSelect(action)}
            >
              {label}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
}
