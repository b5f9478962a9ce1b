import type { ReactElement } from 'react';

import { Text } from './Text';

export function FieldTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="textSecondary">
      {title}
    </Text>
  );
}
