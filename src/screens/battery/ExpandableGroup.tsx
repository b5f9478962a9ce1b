import { Children, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MenuGroup } from '@/components';
import { layout } from '@/theme';

const COLLAPSED_ROW_COUNT = 3;

interface ExpandableGroupProps {
  title: string;
  /** A last row that is always shown. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ExpandableGroup({ title, footer, children }: ExpandableGroupProps): ReactElement {
  const { t } = useTranslation('battery');
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  return (
    <MenuGroup title={title} dividerInset={layout.cardPadding}>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      {footer}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          label={t(isExpanded ? 'estimates.showLess' : 'estimates.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </MenuGroup>
  );
}
