import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, MenuRow, Switch } from '@/components';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/services';
import { useAutoStartStore } from '@/store/liveActivityAutoStart';
import { useLiveActivity } from '@/widgets/useLiveActivity';

/** Starts the session's Live Activity when it is first shown, and switches it afterwards. */
export function LockScreenRow({ chargeId }: { chargeId: string }): ReactElement {
  const { t } = useTranslation('charging');
  const { isReadOnly } = useServices();
  const getErrorMessage = useErrorMessage();
  const { isRunning, isDenied, isPending, error, setRunning } = useLiveActivity(chargeId);
  const { chargeIds, recordAutoStart } = useAutoStartStore();
  const shouldAutoStart = !isReadOnly && isRunning === false && !chargeIds.includes(chargeId);

  useEffect(() => {
    if (shouldAutoStart) setRunning(true);
  }, [shouldAutoStart, setRunning]);

  // A failed request is not recorded, so the next visit tries again.
  useEffect(() => {
    if (isRunning || isDenied) recordAutoStart(chargeId);
  }, [isRunning, isDenied, chargeId, recordAutoStart]);

  function getSubtitle(): string | undefined {
    if (isReadOnly) return t('live.lockScreenReadOnly');
    if (isDenied) return t('live.lockScreenDenied');
    return error ? getErrorMessage(error) : undefined;
  }

  const title = t('live.lockScreen');
  return (
    <Card padded={false}>
      <MenuRow
        icon="phone-portrait-outline"
        title={title}
        subtitle={getSubtitle()}
        trailing={
          <Switch
            label={title}
            value={isRunning ?? false}
            disabled={isPending || isReadOnly}
            onValueChange={setRunning}
          />
        }
      />
    </Card>
  );
}
