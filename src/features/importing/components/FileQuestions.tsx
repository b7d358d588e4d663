import { ChipGroup, FieldFrame, GST_RATE_OPTIONS, SelectInput } from '../../../components';
import { PARTY_TYPES } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useBusiness } from '../../session';
import { hasEmptyCell } from '../services/settings';
import type { Table } from '../services/table/readTable';
import type { ImportSettings } from '../services/types';

interface QuestionsProps {
  table: Table;
  settings: ImportSettings;
  onChange: (changes: Partial<ImportSettings>) => void;
}

const SUPPLIER_SIGN_OPTIONS = [
  { value: false, label: '500' },
  { value: true, label: '−500' },
];

export function ItemQuestions({ table, settings, onChange }: QuestionsProps) {
  const { t } = useTranslation();
  const { registration } = useBusiness();
  return (
    <>
      <FieldFrame label={t('business.pricesIncludeGst')} hint={t('importing.columns.pricesHint')}>
        <ChipGroup
          options={[
            { value: false, label: t('business.pricesExclude') },
            { value: true, label: t('business.pricesInclude') },
          ]}
          value={settings.pricesIncludeGst}
          onChange={(pricesIncludeGst) => onChange({ pricesIncludeGst })}
        />
      </FieldFrame>
      {registration === 'regular' && hasEmptyCell(table, settings.mapping.gstRate) && (
        <SelectInput<number | null>
          label={t('importing.columns.defaultGstRate')}
          options={[{ value: null, label: t('importing.columns.noDefaultGstRate') }, ...GST_RATE_OPTIONS]}
          value={settings.defaultGstRateBps}
          onChange={(defaultGstRateBps) => onChange({ defaultGstRateBps })}
        />
      )}
    </>
  );
}

export function PartyQuestions({ table, settings, onChange }: QuestionsProps) {
  const { t } = useTranslation();
  const { mapping, defaultPartyType } = settings;
  const hasTypeColumn = mapping.type !== undefined;
  return (
    <>
      {hasEmptyCell(table, mapping.type) && (
        <FieldFrame
          label={t('importing.columns.partyType')}
          hint={hasTypeColumn ? t('importing.columns.partyTypeHint') : undefined}
        >
          <ChipGroup
            options={PARTY_TYPES.map((value) => ({ value, label: t(`importing.columns.${value}`) }))}
            value={defaultPartyType}
            onChange={(value) => onChange({ defaultPartyType: value })}
          />
        </FieldFrame>
      )}
      {mapping.balance !== undefined && (hasTypeColumn || defaultPartyType === 'supplier') && (
        <FieldFrame
          label={t('importing.columns.supplierSign')}
          hint={t('importing.columns.supplierSignHint')}
        >
          <ChipGroup
            options={SUPPLIER_SIGN_OPTIONS}
            value={settings.isSupplierCreditNegative}
            onChange={(isSupplierCreditNegative) => onChange({ isSupplierCreditNegative })}
          />
        </FieldFrame>
      )}
    </>
  );
}
