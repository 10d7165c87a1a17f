import { once } from 'node:events';

interface Service {
  stop(): Promise<void>;
}

export interface Supervisor {
  /** Aborts when the shutdown begins. */
  signal: AbortSignal;
  /** Starts a service that the shutdown stops, even when its start is still in progress. */
  startService<Started extends Service>(
    createService: () => Started | Promise<Started>,
  ): Promise<Started>;
  /** Begins the shutdown. Only the first failure is reported, because later ones follow from it. */
  reportFailure(error: Error): void;
}

/** Runs `startServices`, then stops the services in reverse order on a signal or a failure. */
export async function superviseServices(startServices: (supervisor: Supervisor) => Promise<void>) {
  const controller = new AbortController();
  const { signal } = controller;
  const shutdown = once(signal, 'abort');
  const services: Promise<Service | null>[] = [];

  function reportFailure(error: Error): void {
    if (signal.aborted) return;
    console.error(error.message);
    process.exitCode = 1;
    controller.abort();
  }

  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());
  startServices({
    signal,
    reportFailure,
    async startService(createService) {
      signal.throwIfAborted();
      const service = Promise.resolve(createService());
      // A service that failed to start has nothing to stop.
      services.unshift(service.catch(() => null));
      return service;
    },
  }).catch(reportFailure);

  await shutdown;
  if (services.length > 0) console.log('Stopping…');
  for (const service of services) await (await service)?.stop();
}
