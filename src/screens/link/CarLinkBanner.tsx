import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Car } from '@/api/cars/api';
import { useCheckLink } from '@/api/tesla/hooks';
import { Banner, showToast } from '@/components';

import { ISSUE_STYLES } from './linkIssues';
import { SetupSheet } from './SetupSheet';
import { useCarLink } from './useCarLink';
import { useLinkErrorMessage } from './useLinkErrorMessage';

/** Says why the car sends no data and offers the fix. Renders nothing for a working link. */
export function CarLinkBanner({ car }: { car: Car }): ReactElement | null {
  const { t } = useTranslation('link');
  const navigation = useNavigation();
  const getErrorMessage = useLinkErrorMessage();
  const { link, issue } = useCarLink(car);
  const checkLink = useCheckLink(car.id);
  const [isSetupVisible, setIsSetupVisible] = useState(false);
  if (!issue) return null;

  const { tone, icon, action } = ISSUE_STYLES[issue];

  function runAction(): void {
    if (action === 'reconnect') {
      navigation.navigate('LinkCar', { carId: car.id });
    } else if (action === 'check') {
      checkLink.mutate(undefined, {
        onSuccess: ({ items }) =>
          items.some(({ carId, status }) => carId === car.id && status === issue) && showToast(t('noChange')),
        onError: (error) => showToast(getErrorMessage(error)),
      });
    } else {
      setIsSetupVisible(true);
    }
  }

  return (
    <>
      <Banner
        tone={tone}
        icon={icon}
        title={t(`issues.${issue}.title`, { name: car.name })}
        message={t(`issues.${issue}.message`)}
        action={action && { label: t(`actions.${action}`), onPress: runAction, loading: checkLink.isPending }}
      />
      {isSetupVisible && link && (
        <SetupSheet
          name={car.name}
          status={issue}
          pairingUrl={link.pairingUrl}
          onCheck={checkLink.mutateAsync}
          onClose={() => setIsSetupVisible(false)}
        />
      )}
    </>
  );
}
