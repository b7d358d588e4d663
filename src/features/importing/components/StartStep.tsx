import {
  Button,
  Card,
  Column,
  Header,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  SegmentedControl,
  Text,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useShareFile } from '../../documents/hooks/useShareFile';
import { IMPORT_KINDS, type ImportKind } from '../services/fields';
import type { ImportFlow } from '../services/importFlow';
import { createTemplate } from '../services/template';
import { ExampleSheet } from './ExampleSheet';

interface StartStepProps {
  flow: ImportFlow;
  kind: ImportKind;
  onChangeKind: (kind: ImportKind) => void;
  errorMessage: string | null;
}

export function StartStep({ flow, kind, onChangeKind, errorMessage }: StartStepProps) {
  const { t } = useTranslation();
  const shareFile = useShareFile();
  const kindOptions = IMPORT_KINDS.map((value) => ({ value, label: t(`importing.${value}.label`) }));
  const shareTemplate = () =>
    shareFile({ fileName: `tarazu-${kind}.csv`, mimeType: 'text/csv', chunks: [createTemplate(kind)] });

  return (
    <Screen
      header={
        <Header title={t('importing.title')} subtitle={t('importing.step', { number: 1 })}>
          <SegmentedControl options={kindOptions} value={kind} onChange={onChangeKind} />
        </Header>
      }
      footer={
        <>
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : (
            <Text variant="caption" color="textSecondary" align="center">
              {t('importing.limits')}
            </Text>
          )}
          <Button
            label={t('importing.chooseFile')}
            icon="folder-open-outline"
            onPress={() => flow.pickFile(kind)}
          />
        </>
      }
    >
      <ScrollBody>
        <Card>
          <Column gap="lg">
            <Column gap="xs">
              <Text variant="heading" role="heading">
                {t(`importing.${kind}.headline`)}
              </Text>
              <Text variant="label" color="textSecondary">
                {t(`importing.${kind}.description`)}
              </Text>
            </Column>
            <ExampleSheet kind={kind} />
          </Column>
        </Card>
        <RowGroup>
          <ListRow
            title={t('importing.template.title')}
            subtitle={t('importing.template.description')}
            leading={<IconTile name="grid-outline" tone="success" />}
            onPress={shareTemplate}
          />
        </RowGroup>
        <Notice message={t(`importing.${kind}.reimport`)} />
      </ScrollBody>
    </Screen>
  );
}
