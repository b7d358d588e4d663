/** The emulators' ports are in firebase.json. */
export const PORTS = { smtp: 2525, inbox: 2526, metro: 8081, preview: 8082 } as const;

export const DEMO_PROJECT_ID = 'demo-tarazu';

export const DEMO_FIREBASE_OPTIONS = { projectId: DEMO_PROJECT_ID, apiKey: 'demo', appId: 'demo' };
