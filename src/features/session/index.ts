export * from './access';
export * from './contexts';
export * from './queries';
export * from './saving';
export * from './useToday';
