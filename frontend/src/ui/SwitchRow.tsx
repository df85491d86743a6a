import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListRow } from './ListRow';
import { Toggle } from './Toggle';
import type { ToggleProps } from './toggleProps';

interface SwitchRowProps extends ToggleProps {
  subtitle?: string;
  icon?: LucideIcon;
}

export function SwitchRow({ subtitle, icon, ...toggleProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={toggleProps.label}
      subtitle={subtitle}
      icon={icon}
      trailing={<Toggle {...toggleProps} />}
    />
  );
}
