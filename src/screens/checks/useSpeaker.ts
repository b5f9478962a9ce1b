import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/services';
import { useCheckRequestStore } from '@/store/checkRequest';

interface Speaker {
  status: 'idle' | 'speaking' | 'failed';
  speak(): void;
  stop(): void;
}

/** Speaks `text` on request, and once on mount when `shouldSpeakOnMount`. Unmounting or closing the sheet stops the speech. */
export function useSpeaker(text: string, shouldSpeakOnMount: boolean): Speaker {
  const { speech } = useServices();
  const [status, setStatus] = useState<Speaker['status']>(shouldSpeakOnMount ? 'speaking' : 'idle');
  const utteranceCountRef = useRef(0);

  function startUtterance(): void {
    const utteranceNumber = ++utteranceCountRef.current;
    // A stopped utterance can report its end after the next one has begun.
    const finish = (finalStatus: Speaker['status']) => () => {
      if (utteranceNumber === utteranceCountRef.current) setStatus(finalStatus);
    };
    speech.speak(text).then(finish('idle'), finish('failed'));
  }

  const stop = useCallback(() => void speech.stop(), [speech]);
  const handleMount = useEffectEvent(() => {
    if (shouldSpeakOnMount) startUtterance();
  });
  useEffect(() => {
    handleMount();
    return stop;
  }, [stop]);

  // A closed sheet stays mounted until it has slid out.
  useEffect(
    () =>
      useCheckRequestStore.subscribe(({ request }) => {
        if (!request) stop();
      }),
    [stop],
  );

  return {
    status,
    speak() {
      setStatus('speaking');
      startUtterance();
    },
    stop() {
      setStatus('idle');
      stop();
    },
  };
}
