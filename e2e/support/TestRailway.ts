import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { startHttpServer } from '@/dev/backend/httpServer';
import { type MailSink, startMailSink } from '@/dev/backend/mailSink';
import { createControlServer } from '@/dev/control/controlServer';
import { isSampleNetwork, type NetworkSource, publishNetwork } from '@/dev/sample/publishNetwork';
import { createSampleTarget, type SampleTarget } from '@/dev/sample/SampleTarget';
import { createMessagePoster, TrainSimulator } from '@/dev/simulator/TrainSimulator';

/** A Monday, at the minute of acceptance check 6. */
const DEFAULT_TIME = '2027-01-11T14:07:00+09:00';

export interface RailwayOptions extends NetworkSource {
  /** The ISO time at which the clock is frozen. */
  time?: string;
  /** False for a railway that has no realtime feed. */
  hasRealtime?: boolean;
}

export interface TestRailway {
  server: DirectBackend;
  target: SampleTarget;
  simulator: TrainSimulator;
  mailSink: MailSink;
  controlUrl: string;
  stop(): Promise<void>;
}

/** A direct backend with a published network, its trains, a mail sink and a control server. */
export async function startTestRailway(options: RailwayOptions = {}): Promise<TestRailway> {
  const { time = DEFAULT_TIME, hasRealtime = true } = options;
  const mailSink = await startMailSink();
  const config = {
    smtpUrl: mailSink.smtpUrl,
    mailFrom: 'no-reply@example.test',
    codeHashKey: 'test-code-hash-key',
  };
  const server = await startDirectBackend({ time, config });
  const { backend, clock } = server;
  const target = createSampleTarget(server);
  const postMessage = createMessagePoster(target.operator);
  const simulator = new TrainSimulator({ releases: backend.releases, clock, postMessage });
  const controlServer = await startHttpServer(
    createControlServer({
      target,
      backend,
      simulator,
      mailSink,
      isSampleNetwork: isSampleNetwork(options),
      advanceClock: (durationMs) => clock.advanceBy(durationMs),
      // A direct backend is one instance, which reloads after its own writes.
      waitUntilVisible: () => Promise.resolve(),
    }),
  );

  async function stop(): Promise<void> {
    await Promise.all([controlServer.stop(), server.stop(), mailSink.stop()]);
  }

  try {
    await publishNetwork(target, options);
    if (hasRealtime) await simulator.postSnapshot();
  } catch (error) {
    await stop();
    throw error;
  }
  return { server, target, simulator, mailSink, controlUrl: controlServer.origin, stop };
}
