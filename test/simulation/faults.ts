import type { Random } from '../../dev/node/random';

export type FaultKind =
  | 'droppedCall'
  | 'delayedCall'
  | 'repeatedCall'
  | 'lostAcknowledgement'
  | 'serverError'
  | 'lateCommit'
  | 'crashBeforeWrite'
  | 'crashAfterWrite'
  | 'fullDisk'
  | 'wrongClock'
  | 'airplaneMode'
  | 'roleChange';

export type Faults = ReturnType<typeof createFaults>;

/** Decides at each opportunity whether a fault happens. None does until it is given a probability. */
export function createFaults(random: Random) {
  const scheduledKinds = new Set<FaultKind>();
  const faults = {
    count: 0,
    probabilities: {} as Partial<Record<FaultKind, number>>,
    /** Makes the next opportunity for `kind` a fault. */
    injectOnce: (kind: FaultKind) => void scheduledKinds.add(kind),
    shouldInject(kind: FaultKind): boolean {
      const isInjected = scheduledKinds.delete(kind) || random.hasChance(faults.probabilities[kind] ?? 0);
      if (isInjected) faults.count += 1;
      return isInjected;
    },
  };
  return faults;
}
