import { BILLING_SCENES } from './billing';
import { BOOKS_SCENES } from './books';
import { FAILURE_SCENES } from './failures';
import { FIRST_RUN_SCENES } from './firstRun';
import { IMPORT_SCENES } from './importing';
import { LARGE_VALUE_SCENES } from './largeValues';
import { REPORT_SCENES } from './reports';
import { ROLE_SCENES } from './roles';
import { SETTINGS_SCENES } from './settings';
import { TIMING_SCENES } from './timing';

export const SCENES = [
  ...FIRST_RUN_SCENES,
  ...BOOKS_SCENES,
  ...BILLING_SCENES,
  ...REPORT_SCENES,
  ...SETTINGS_SCENES,
  ...IMPORT_SCENES,
  ...ROLE_SCENES,
  ...LARGE_VALUE_SCENES,
  ...TIMING_SCENES,
  ...FAILURE_SCENES,
];
