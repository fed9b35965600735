import { isDefiniteRefusal } from '@mohir-usta/common/apiErrors';
import { useEffect } from 'react';
import { useDependencies } from '../../services/dependencies';
import { createRetryLoop } from '../../store/createRetryLoop';

/** Registers the device token for this session, and again whenever the platform replaces it. */
export function usePushRegistration(): void {
  const { pushGateway, crashReporter } = useDependencies();

  useEffect(() => {
    let registeredToken: string | undefined;

    const retryLoop = createRetryLoop(async (signal) => {
      try {
        if ((await pushGateway.getPermission()) !== 'granted') return 'done';
        const deviceToken = await pushGateway.getDeviceToken();
        if (!deviceToken || deviceToken.token === registeredToken || signal.aborted) return 'done';
        await pushGateway.register(deviceToken);
        registeredToken = deviceToken.token;
        return 'done';
      } catch (error) {
        return isDefiniteRefusal(error) ? 'done' : 'retry';
      }
    });

    // Android reports `denied` before the first request; the system limits how often it asks.
    pushGateway.requestPermission().then(retryLoop.run, crashReporter.reportError);
    return retryLoop.stop;
  }, [pushGateway, crashReporter]);
}
