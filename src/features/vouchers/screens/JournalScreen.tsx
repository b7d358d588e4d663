import { yupResolver } from '@hookform/resolvers/yup';
import sumBy from 'lodash/sumBy';
import { useFieldArray, useForm, useWatch, type Control } from 'react-hook-form';

import {
  Button,
  FieldError,
  Figure,
  FormFooter,
  goBack,
  Header,
  Row,
  Screen,
  ScrollBody,
  useLeaveGuard,
} from '../../../components';
import { calculateImbalance, createJournal, formatRupees, LIMITS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { requirePermission, useBooks } from '../../session';
import { DateAndNoteCard } from '../components/DateAndNoteCard';
import { JournalLineCard } from '../components/JournalLineCard';
import {
  createBalancingLine,
  createBlankLine,
  findJournalError,
  journalSchema,
  toPostings,
  type JournalValues,
} from '../services/journalForm';
import { useVoucherEntry } from '../hooks/useVoucherEntry';

function JournalTotals({ control, showsError }: { control: Control<JournalValues>; showsError: boolean }) {
  const { t } = useTranslation();
  const postings = toPostings(useWatch({ control, name: 'lines' }));
  const differencePaise = Math.abs(calculateImbalance(postings));
  return (
    <>
      <Row>
        <Figure
          variant="bodyStrong"
          label={t('vouchers.debit')}
          value={formatRupees(sumBy(postings, 'debitPaise'))}
        />
        <Figure
          variant="bodyStrong"
          label={t('vouchers.credit')}
          value={formatRupees(sumBy(postings, 'creditPaise'))}
        />
        <Figure
          variant="bodyStrong"
          label={t('vouchers.journal.difference')}
          value={formatRupees(differencePaise)}
          color={differencePaise === 0 ? 'success' : 'danger'}
        />
      </Row>
      {showsError && <FieldError error={findJournalError(postings)} />}
    </>
  );
}

function JournalForm() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const today = useBooks().getToday();
  const { saveEntry, errorMessage } = useVoucherEntry();
  const { control, formState, getValues, handleSubmit } = useForm<JournalValues>({
    resolver: yupResolver(journalSchema),
    defaultValues: { lines: [createBlankLine('debit'), createBlankLine('credit')], date: today, note: '' },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  async function saveJournal({ lines, date, note }: JournalValues) {
    const postings = toPostings(lines);
    if (findJournalError(postings)) return feedback.vibrate('error');
    if (!(await saveEntry(date, (context) => createJournal(context, { postings, note })))) return;
    allowLeaving();
    feedback.showToast(t('common.saved'));
    goBack();
  }

  return (
    <Screen
      header={<Header title={t('common.voucherTypes.journal')} subtitle={t('vouchers.journal.subtitle')} />}
      footer={
        <>
          <JournalTotals control={control} showsError={formState.isSubmitted} />
          <FormFooter
            errorMessage={errorMessage}
            label={t('common.save')}
            onPress={handleSubmit(saveJournal)}
          />
        </>
      }
    >
      <ScrollBody>
        {fields.map((field, index) => (
          <JournalLineCard
            key={field.id}
            control={control}
            index={index}
            onRemove={fields.length > 2 ? () => remove(index) : undefined}
          />
        ))}
        {fields.length < LIMITS.maxVoucherLines ? (
          <Button
            isCompact
            variant="secondary"
            icon="add"
            label={t('vouchers.journal.addLine')}
            onPress={() => append(createBalancingLine(getValues('lines')), { shouldFocus: false })}
          />
        ) : (
          <FieldError error={t('voucherErrors.tooManyLines')} />
        )}
        <DateAndNoteCard control={control} />
      </ScrollBody>
    </Screen>
  );
}

export const JournalScreen = requirePermission('manage', JournalForm);
