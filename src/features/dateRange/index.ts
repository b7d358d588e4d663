export * from './DateRangeControls';
export * from './DateRangeSheet';
export * from './presets';
export * from './useDateRange';
