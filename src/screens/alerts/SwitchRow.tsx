import type { ReactElement } from 'react';

import { MenuRow, type MenuRowProps, Switch } from '@/components';

interface SwitchRowProps extends Pick<MenuRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <MenuRow
      {...rowProps}
      trailing={<Switch label={rowProps.title} value={isOn} onValueChange={onChange} disabled={disabled} />}
    />
  );
}
