import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Consent, ConsentCategory } from '@/api/account/api';
import { Banner, MenuGroup, MenuRow, Switch } from '@/components';

import { StepHeading } from '../link/StepHeading';
import { CONSENT_CATEGORIES } from './categories';

interface ConsentSwitchesProps {
  message: string;
  consent: Consent;
  onChange(category: ConsentCategory, isGiven: boolean): void;
}

export function ConsentSwitches({ message, consent, onChange }: ConsentSwitchesProps): ReactElement {
  const { t } = useTranslation('consent');
  return (
    <>
      <StepHeading title={t('heading')} message={message} />
      <MenuGroup>
        {CONSENT_CATEGORIES.map(({ category, icon, tone }) => (
          <MenuRow
            key={category}
            icon={icon}
            tone={tone}
            title={t(`${category}.title`)}
            subtitle={t(`${category}.description`)}
            trailing={
              <Switch
                label={t(`${category}.title`)}
                value={consent[category]}
                onValueChange={(isGiven) => onChange(category, isGiven)}
              />
            }
          />
        ))}
      </MenuGroup>
      <Banner icon="shield-checkmark-outline" title={t('readOnly.title')} message={t('readOnly.message')} />
    </>
  );
}
