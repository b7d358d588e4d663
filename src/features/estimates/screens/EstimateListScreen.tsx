import { router } from 'expo-router';
import { useState } from 'react';

import {
  AmountText,
  Badge,
  ChipGroup,
  Column,
  EmptyState,
  FloatingButton,
  Header,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  SearchField,
} from '../../../components';
import { listEstimates, type EstimateRow, type EstimateStatus } from '../../../database';
import { joinDetails } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { useWindowClass } from '../../../theme';
import { routes } from '../../routes';
import { usePagedQuery, usePermission, useToday } from '../../session';
import { ESTIMATE_STATUSES, STATUS_TONES } from '../services/statuses';

function EstimateListRow({ row: { estimate, status } }: { row: EstimateRow }) {
  const { t } = useTranslation();
  const { isNarrow, isWide } = useWindowClass();
  const kind = t(`estimates.kinds.${estimate.kind}`);
  const date = formatLocalizedDate(estimate.date);
  return (
    <ListRow
      title={estimate.party?.name ?? t('common.walkIn')}
      subtitle={isWide ? estimate.number : `${estimate.number}\n${joinDetails(kind, date)}`}
      columns={isWide ? [date, kind] : undefined}
      leading={!isNarrow && <IconTile name="document-text-outline" tone="warning" />}
      trailing={
        <Column gap="xs" align="flex-end">
          <AmountText paise={estimate.totals.totalPaise} />
          <Badge label={t(`estimates.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </Column>
      }
      onPress={() => router.push(routes.estimate(estimate.id))}
    />
  );
}

export function EstimateListScreen() {
  const { t } = useTranslation();
  const canSell = usePermission('sell');
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<EstimateStatus | undefined>();
  const term = search.trim();
  const { rows, loadMore } = usePagedQuery(listEstimates, { today: useToday(), status, search: term });

  const hasNoEstimates = rows.length === 0 && term === '' && status === undefined;
  const createAction = {
    label: t('estimates.newEstimate'),
    onPress: () => router.push(routes.editEstimate()),
  };
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...ESTIMATE_STATUSES.map((value) => ({ value, label: t(`estimates.statuses.${value}`) })),
  ];
  const emptyState = hasNoEstimates ? (
    <EmptyState
      icon="document-text-outline"
      tone="warning"
      message={t(canSell ? 'estimates.empty' : 'estimates.emptyReadOnly')}
      action={canSell ? { ...createAction, icon: 'add' } : undefined}
    />
  ) : (
    <EmptyState
      icon="search"
      message={term ? t('common.noResults', { search: term }) : t('estimates.emptyFilter')}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('estimates.title')}>
          <SearchField value={search} onChangeText={setSearch} placeholder={t('estimates.search')} />
        </Header>
      }
      floatingButton={canSell && !hasNoEstimates && <FloatingButton {...createAction} />}
    >
      <PagedList
        rows={rows}
        getKey={(row) => row.estimate.id}
        renderRow={(row) => <EstimateListRow row={row} />}
        onEndReached={loadMore}
        header={
          hasNoEstimates ? null : (
            <ChipGroup scrolls options={statusOptions} value={status} onChange={setStatus} />
          )
        }
        empty={emptyState}
      />
    </Screen>
  );
}
