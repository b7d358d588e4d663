import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { listDuesOn, listPartyBalancesOn, type Task } from '../../../database/reports';
import { addDays, type CalendarDate } from '../../../domain';
import type { ReportContent } from '../model';
import type { ReportContext } from './context';
import { createTable, defineColumn } from './tables';

const AGE_BUCKETS = ['notDue', 'upTo30', 'upTo60', 'upTo90', 'over90'] as const;
type AgeBucket = (typeof AGE_BUCKETS)[number];

const MAX_DAYS_LATE = [0, 30, 60, 90];

/** Returns a function that gives the bucket of a due date, as of `date`. */
function createBucketLookup(date: CalendarDate): (dueDate: CalendarDate) => AgeBucket {
  const earliestDates = MAX_DAYS_LATE.map((dayCount) => addDays(date, -dayCount));
  return (dueDate) =>
    AGE_BUCKETS[earliestDates.findIndex((earliestDate) => dueDate >= earliestDate)] ?? 'over90';
}

export function* buildDuesByAge({ database, range, t }: ReportContext): Task<ReportContent> {
  const balances = yield* listPartyBalancesOn(database, range.to);
  const getBucket = createBucketLookup(range.to);
  const parties = yield* listDuesOn(database, balances, range.to, (balance, dues) => {
    const buckets = { notDue: 0, upTo30: 0, upTo60: 0, upTo90: 0, over90: 0 };
    for (const due of dues) buckets[getBucket(due.dueDate)] += due.remainingPaise;
    return { ...balance, buckets, duePaise: Math.abs(balance.balancePaise) };
  });

  type AgedParty = (typeof parties)[number];
  const createColumn = defineColumn<AgedParty>;
  const columns = [
    createColumn(t('reports.columns.party'), 'text', 'title', (party) => party.name),
    ...AGE_BUCKETS.map((bucket) =>
      createColumn(t(`reports.dues.${bucket}`), 'amount', 'detail', (party) => party.buckets[bucket]),
    ),
    createColumn(t('common.total'), 'amount', 'primary', (party) => party.duePaise),
  ];

  function decorateRow({ partyId, buckets }: AgedParty) {
    const target = { kind: 'party', id: partyId } as const;
    const oldestBucket = [...AGE_BUCKETS].reverse().find((bucket) => buckets[bucket] > 0);
    if (!oldestBucket || oldestBucket === 'notDue') return { target };
    const label = t('reports.dues.late', { age: t(`reports.dues.${oldestBucket}`) });
    return { target, flag: { label, tone: oldestBucket === 'upTo30' ? 'warning' : 'danger' } as const };
  }

  const sides = [
    { id: 'toCollect', rows: parties.filter((party) => party.balancePaise > 0), tone: 'success' },
    { id: 'toPay', rows: parties.filter((party) => party.balancePaise < 0), tone: 'danger' },
  ] as const;
  return {
    figures: sides.map(({ id, rows, tone }) => ({
      label: t(`reports.dues.${id}`),
      paise: sumBy(rows, (party) => party.duePaise),
      tone,
    })),
    hasTabs: true,
    tables: sides.map(({ id, rows }) =>
      createTable(
        {
          id,
          title: t(`reports.dues.${id}`),
          description: t('reports.dues.description'),
          columns,
          decorateRow,
        },
        sortBy(rows, (party) => -party.duePaise),
        t('common.total'),
      ),
    ),
    emptyMessage: parties.length === 0 ? t('reports.empty.dues') : undefined,
  };
}
