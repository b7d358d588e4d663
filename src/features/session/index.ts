export * from './access';
export * from './clock';
export * from './contexts';
export * from './queries';
export * from './saving';
