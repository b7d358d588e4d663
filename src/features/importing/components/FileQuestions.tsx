import { ChipGroup, FieldFrame, GST_RATE_OPTIONS, SelectInput } from '../../../components';
import { getItemTotals } from '../../../database';
import { PARTY_TYPES } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useBusiness, useQuery } from '../../session';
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

const TAX_QUESTIONS = [
  { rateField: 'saleRate', flagField: 'isSaleTaxInclusive' },
  { rateField: 'purchaseRate', flagField: 'isPurchaseTaxInclusive' },
] as const;

interface TaxQuestionProps {
  label: string;
  answer: boolean | null;
  onChange: (answer: boolean | null) => void;
}

/** Without stored items, a null `answer` means only the business's setting, and is shown as that. */
function TaxQuestion({ label, answer, onChange }: TaxQuestionProps) {
  const { t } = useTranslation();
  const { pricesIncludeGst } = useBusiness();
  const { itemCount, archivedCount } = useQuery(getItemTotals);
  const hasItems = itemCount + archivedCount > 0;
  const hint = t(`importing.columns.asSavedHint.${pricesIncludeGst ? 'inclusive' : 'exclusive'}`);
  return (
    <FieldFrame label={label} hint={hasItems && answer === null ? hint : undefined}>
      <ChipGroup<boolean | null>
        options={[
          { value: false, label: t('importing.columns.no') },
          { value: true, label: t('importing.columns.yes') },
          ...(hasItems ? [{ value: null, label: t('importing.columns.asSaved') }] : []),
        ]}
        value={hasItems ? answer : (answer ?? pricesIncludeGst)}
        onChange={onChange}
      />
    </FieldFrame>
  );
}

export function ItemQuestions({ table, settings, onChange }: QuestionsProps) {
  const { t } = useTranslation();
  const { registration } = useBusiness();
  const taxQuestions = TAX_QUESTIONS.filter(
    ({ rateField, flagField }) =>
      settings.mapping[rateField] !== undefined && hasEmptyCell(table, settings.mapping[flagField]),
  );
  return (
    <>
      {taxQuestions.map(({ flagField }) => (
        <TaxQuestion
          key={flagField}
          label={t(`importing.columns.${flagField}`)}
          answer={settings[flagField]}
          onChange={(answer) => onChange({ [flagField]: answer })}
        />
      ))}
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
