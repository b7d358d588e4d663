import {
  Button,
  FormFooter,
  Header,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  SelectInput,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ImportDraft, ImportFlow } from '../services/importFlow';
import type { ImportSettings } from '../services/types';
import { ColumnMatches } from './ColumnMatches';
import { ItemQuestions, PartyQuestions } from './FileQuestions';

interface ColumnsStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
  errorMessage: string | null;
}

export function ColumnsStep({ flow, draft, errorMessage }: ColumnsStepProps) {
  const { t } = useTranslation();
  const { file, table, settings } = draft;
  const Questions = table.kind === 'items' ? ItemQuestions : PartyQuestions;
  const changeSettings = (changes: Partial<ImportSettings>) => flow.changeSettings(draft, changes);

  return (
    <Screen
      header={<Header title={t('importing.columns.title')} subtitle={t('importing.step', { number: 2 })} />}
      footer={
        <FormFooter
          errorMessage={errorMessage}
          label={t('importing.columns.check')}
          isDisabled={settings.mapping.name === undefined}
          onPress={() => flow.checkRows(draft)}
        />
      }
    >
      <ScrollBody>
        <RowGroup>
          <ListRow
            title={file.name}
            subtitle={t('importing.columns.rowCount', { count: table.rows.length })}
            leading={<IconTile name="document-text-outline" />}
            trailing={
              <Button
                label={t('common.change')}
                variant="text"
                isCompact
                onPress={() => flow.pickFile(table.kind)}
              />
            }
          />
        </RowGroup>
        {table.sheets && table.sheets.names.length > 1 && (
          <SelectInput
            label={t('importing.columns.sheet')}
            options={table.sheets.names.map((label, value) => ({ value, label }))}
            value={table.sheets.selectedIndex}
            onChange={(sheetIndex) => flow.selectSheet(draft, sheetIndex)}
          />
        )}
        <Questions table={table} settings={settings} onChange={changeSettings} />
        <ColumnMatches
          table={table}
          mapping={settings.mapping}
          onChange={(mapping) => changeSettings({ mapping })}
        />
      </ScrollBody>
    </Screen>
  );
}
