import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { MenuRow } from './MenuRow';
import { Text } from './Text';

const CATEGORY_ICONS = { location: 'location-outline', trips: 'map-outline', diagnostics: 'pulse-outline' } as const;

interface ConsentOffNoticeProps {
  category: keyof typeof CATEGORY_ICONS;
  /** Opens the consent settings. */
  onPress: () => void;
}

export function ConsentOffNotice({ category, onPress }: ConsentOffNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padded={false}>
      <MenuRow
        icon={CATEGORY_ICONS[category]}
        tone="neutral"
        title={t(`consentOff.${category}.title`)}
        subtitle={t(`consentOff.${category}.message`)}
        value={
          <Text variant="rowTitle" color="accent">
            {t('actions.turnOn')}
          </Text>
        }
        showChevron={false}
        onPress={onPress}
      />
    </Card>
  );
}
