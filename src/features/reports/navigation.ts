import { router, type Href } from 'expo-router';

import type { DateRange } from '../../domain';
import { routes } from '../routes';
import type { ReportTarget } from './model';

function getTargetHref(target: ReportTarget, range: DateRange): Href {
  switch (target.kind) {
    case 'account':
      return routes.account(target.id, range);
    case 'parties':
      return routes.parties({ type: target.type });
    case 'report':
      return routes.report(target.name, { ...range, sellerId: target.sellerId });
    default:
      return routes[target.kind](target.id);
  }
}

/** A report or account opens with the same `range`. */
export function openTarget(target: ReportTarget, range: DateRange): void {
  router.push(getTargetHref(target, range));
}
