import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import { useCars } from '@/api/cars/hooks';
import { useCarLinks } from '@/api/tesla/hooks';
import { Banner, Button, MenuGroup, MenuRow, Screen } from '@/components';

import { CarLimitBanner } from './CarLimitBanner';
import { CarPanel } from './CarPanel';
import { StepHeading } from './StepHeading';

const GUARANTEES = [
  { key: 'readOnly', icon: 'eye-outline', tone: 'accent' },
  { key: 'neverWakes', icon: 'moon-outline', tone: 'info' },
  { key: 'password', icon: 'lock-closed-outline', tone: 'success' },
] as const;

interface IntroStepProps {
  header: ReactNode;
  carToReconnect?: Car;
  errorMessage?: string;
  isLoading: boolean;
  actions?: ReactNode;
  onContinue(): void;
}

export function IntroStep({
  header,
  carToReconnect,
  errorMessage,
  isLoading,
  actions,
  onContinue,
}: IntroStepProps): ReactElement {
  const { t } = useTranslation('link');
  const linkedCount = useCars().data?.length ?? 0;
  const max = useCarLinks().data?.maxCarCount ?? Infinity;
  const isAtLimit = !carToReconnect && linkedCount >= max;
  const mode = carToReconnect ? 'reconnect' : 'link';

  const footer = (
    <>
      {isAtLimit && <CarLimitBanner linkedCount={linkedCount} max={max} />}
      {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
      <Button label={t(`intro.${mode}.action`)} loading={isLoading} disabled={isAtLimit} onPress={onContinue} />
      {actions}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <CarPanel model={carToReconnect?.model ?? 'Y'} />
      <StepHeading
        title={t(`intro.${mode}.title`, { name: carToReconnect?.name })}
        message={t(`intro.${mode}.message`)}
      />
      <MenuGroup>
        {GUARANTEES.map(({ key, icon, tone }) => (
          <MenuRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`intro.${key}.title`)}
            subtitle={t(`intro.${key}.message`)}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
}
