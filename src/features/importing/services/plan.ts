import type { Task } from '../../../database/reports';
import { createRowReaderFactory } from './rows/cells';
import { calculateOpeningValue, createItemPlanner } from './rows/itemPlanner';
import { createMatcher } from './rows/matching';
import { createPartyPlanner } from './rows/partyPlanner';
import type { PlanningBooks, RowPlanner } from './rows/planner';
import type { Table } from './table/readTable';
import type { ImportPlan, ImportSettings, PlannedRow, RowChange, RowStatus } from './types';

/** An unquoted comma in a CSV file moves every later cell of its row into the wrong column. */
function getMaxCellCount({ sheets, headings, rows }: Table): number {
  if (sheets !== null) return Infinity;
  const hasTrailingDelimiters = rows.every(({ cells }) => cells[headings.length] === '');
  return headings.length + Number(hasTrailingDelimiters);
}

function getStatus(change: RowChange | null): RowStatus {
  if (!change) return 'invalid';
  if (!change.subject.previous) return 'new';
  return change.records.length > 0 || change.opening ? 'updated' : 'unchanged';
}

function addRow(plan: ImportPlan, row: PlannedRow): void {
  plan.rows.push(row);
  plan.counts[row.status]++;
  if (row.change?.isOpeningSkipped) plan.skippedOpeningCount++;

  const opening = row.change?.opening;
  if (!opening) return;
  if ('stock' in opening) plan.openingTotals.stockPaise += calculateOpeningValue(opening.stock);
  else
    plan.openingTotals[opening.signedPaise > 0 ? 'debitPaise' : 'creditPaise'] += Math.abs(
      opening.signedPaise,
    );
}

function* planRows<Values, Stored>(
  planner: RowPlanner<Values, Stored>,
  table: Table,
  settings: ImportSettings,
): Task<ImportPlan> {
  const createRowReader = createRowReaderFactory(settings.mapping);
  const matcher = createMatcher(planner);
  const maxCellCount = getMaxCellCount(table);
  // Each of the two passes is half of the progress.
  const totalCount = table.rows.length;
  let stepCount = 0;
  const advanceProgress = () => ({ doneCount: Math.floor(++stepCount / 2), totalCount });

  const parsedRows = [];
  for (const row of table.rows) {
    const reader = createRowReader(row);
    const { values, identity } = planner.readRow(reader);
    if (row.cells.length > maxCellCount) {
      reader.problems.splice(0, Infinity, {
        field: null,
        text: '',
        messageKey: 'importing.problems.extraCells',
      });
    }
    // An invalid row is matched too, so that no other row takes its record.
    const codeMatch = identity.name === '' ? { stored: null } : matcher.matchByCode(identity, row.rowNumber);
    parsedRows.push({ rowNumber: row.rowNumber, reader, values, identity, codeMatch });
    yield advanceProgress();
  }

  const plan: ImportPlan = {
    kind: table.kind,
    rows: [],
    counts: { new: 0, updated: 0, unchanged: 0, invalid: 0 },
    openingTotals: { stockPaise: 0, debitPaise: 0, creditPaise: 0 },
    skippedOpeningCount: 0,
    isWaitingForHistory: false,
  };
  for (const { rowNumber, reader, values, identity, codeMatch } of parsedRows) {
    const { problems } = reader;
    const match = codeMatch ?? matcher.matchByName(identity, rowNumber);
    if ('problem' in match) problems.push(match.problem);
    const proposal =
      'stored' in match && problems.length === 0 ? planner.planChange(values, match.stored, reader) : null;
    const change = problems.length === 0 ? proposal : null;
    addRow(plan, { rowNumber, name: reader.getText('name'), status: getStatus(change), problems, change });
    yield advanceProgress();
  }
  return plan;
}

/** Determines what each row of `table` would do to the books. It writes nothing. */
export function* planImport(books: PlanningBooks, table: Table, settings: ImportSettings): Task<ImportPlan> {
  const isHistoryComplete = books.store.getState().status.historyProgress === null;
  const plan = yield* table.kind === 'items'
    ? planRows(createItemPlanner(books, table, settings), table, settings)
    : planRows(createPartyPlanner(books, settings), table, settings);
  return { ...plan, isWaitingForHistory: !isHistoryComplete && hasOpenings(plan) };
}

export function hasOpenings(plan: ImportPlan): boolean {
  return plan.rows.some((row) => row.change?.opening);
}

export function countRowsToSave({ counts }: ImportPlan): number {
  return counts.new + counts.updated;
}
