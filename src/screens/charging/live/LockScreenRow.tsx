import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, MenuRow, Switch } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useAutoStartStore } from '@/store/liveActivityAutoStart';
import { useLiveActivity } from '@/widgets/useLiveActivity';

/** Starts the session's Live Activity when it is first shown, and switches it afterwards. */
export function LockScreenRow({ chargeId }: { chargeId: string }): ReactElement {
  const { t } = useTranslation('charging');
  const getErrorMessage = useErrorMessage();
  const { isRunning, isDenied, isPending, error, setRunning } = useLiveActivity(chargeId);
  const { chargeIds, recordAutoStart } = useAutoStartStore();
  const shouldAutoStart = isRunning === false && !chargeIds.includes(chargeId);

  useEffect(() => {
    if (shouldAutoStart) setRunning(true);
  }, [shouldAutoStart, setRunning]);

  // A failed request is not recorded, so the next visit tries again.
  useEffect(() => {
    if (isRunning || isDenied) recordAutoStart(chargeId);
  }, [isRunning, isDenied, chargeId, recordAutoStart]);

  const title = t('live.lockScreen');
  const errorMessage = error ? getErrorMessage(error) : undefined;
  return (
    <Card padded={false}>
      <MenuRow
        icon="phone-portrait-outline"
        title={title}
        subtitle={isDenied ? t('live.lockScreenDenied') : errorMessage}
        trailing={<Switch label={title} value={isRunning ?? false} disabled={isPending} onValueChange={setRunning} />}
      />
    </Card>
  );
}
