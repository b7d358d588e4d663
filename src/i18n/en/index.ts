import { auth } from './auth';
import { billing } from './billing';
import { business } from './business';
import { common } from './common';
import { dashboard } from './dashboard';
import { documents } from './documents';
import { estimates } from './estimates';
import { formats } from './formats';
import { importing } from './importing';
import { items } from './items';
import { parties } from './parties';
import { printing } from './printing';
import { reports } from './reports';
import { settings } from './settings';
import { states } from './states';
import { validation } from './validation';
import { voucherErrors } from './voucherErrors';
import { vouchers } from './vouchers';

export const en = {
  auth,
  billing,
  business,
  common,
  dashboard,
  documents,
  estimates,
  formats,
  importing,
  items,
  parties,
  printing,
  reports,
  settings,
  states,
  validation,
  voucherErrors,
  vouchers,
};
