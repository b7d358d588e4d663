import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';

import { emulators } from '../../firebase.json';
import { buildBusiness } from '../support/builders';

/** Separate from the other suites' project, so that these documents start no functions. */
const PROJECT_ID = 'demo-tarazu-rules';

export const ACTORS = ['owner', 'staff', 'accountant', 'removed', 'otherOwner', 'signedOut'];
export const MEMBERS = ['owner', 'staff', 'accountant'];
export const BOOKKEEPERS = ['owner', 'accountant'];

export const addTimestamp = (data) => ({ ...data, serverUpdatedAt: serverTimestamp() });

export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Seeds a new business whose members' user ids are the names in `ACTORS`. */
export async function createRulesEnvironment() {
  // The SDK logs every denied write.
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: {
      host: '127.0.0.1',
      port: emulators.firestore.port,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  const clients = Object.fromEntries(
    ACTORS.map((actor) => {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor);
      return [actor, context.firestore()];
    }),
  );

  function seedDocuments(documentsByPath) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      await Promise.all(
        Object.entries(documentsByPath).map(([path, data]) => setDoc(doc(firestore, path), data)),
      );
    });
  }

  /** Runs `operation` as each actor, and returns those whom the rules allow. */
  async function findAllowedActors(operation) {
    const outcomes = await Promise.all(ACTORS.map((actor) => isAllowed(operation(clients[actor], actor))));
    return ACTORS.filter((_actor, index) => outcomes[index]);
  }

  const business = buildBusiness({ id: randomUUID() });
  const root = `businesses/${business.id}`;
  await seedDocuments({
    [root]: business,
    [`${root}/members/owner`]: { role: 'owner', removedAt: null },
    [`${root}/members/staff`]: { role: 'staff', removedAt: null },
    [`${root}/members/accountant`]: { role: 'accountant', removedAt: null },
    [`${root}/members/removed`]: { role: 'staff', removedAt: 1 },
    [`businesses/${randomUUID()}/members/otherOwner`]: { role: 'owner', removedAt: null },
  });
  const createClient = (userId, claims) => environment.authenticatedContext(userId, claims).firestore();
  return {
    business,
    root,
    clients,
    createClient,
    seedDocuments,
    findAllowedActors,
    cleanUp: () => environment.cleanup(),
  };
}
