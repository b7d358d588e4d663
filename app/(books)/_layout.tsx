export { BooksLayout as default } from '../../src/features/shell/BooksLayout';

// A deep link opens above the tabs, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
