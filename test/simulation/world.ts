import { createRandom } from '../../dev/node/random';
import { createFaults } from './faults';
import { createServer, type ServerOptions } from './server';
import { createTimeline } from './timeline';

/** 23:40 in India on the last day of a financial year, so that a run crosses into the next series. */
const START_TIME = Date.UTC(2027, 2, 31, 18, 10);

export type World = ReturnType<typeof createWorld>;

/** Everything that the devices of one run share. */
export function createWorld(seed: number, serverOptions: ServerOptions = {}) {
  const random = createRandom(seed);
  const timeline = createTimeline(START_TIME);
  const faults = createFaults(random);
  let lastId = 0;
  return {
    random,
    timeline,
    faults,
    server: createServer(timeline, faults, serverOptions),
    // Ids do not sort in the order of their creation, like UUIDs.
    createId: () => `id${random.getInteger(100, 999)}-${++lastId}x`,
    /** Errors that no injected fault explains. */
    unexpectedErrors: [] as unknown[],
  };
}
