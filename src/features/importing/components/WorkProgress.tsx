import { ActivityIndicator } from 'react-native';

import {
  Button,
  EmptyState,
  Header,
  ProgressBar,
  Screen,
  ScrollBody,
  type IconName,
} from '../../../components';
import type { Progress } from '../../../database/reports';
import { useTranslation } from '../../../i18n';
import { useTheme } from '../../../theme';
import { requestStop } from '../hooks/useImportFlow';
import type { Activity, ImportFlow } from '../services/importFlow';

const ICONS: Record<Activity, IconName> = {
  reading: 'document-text-outline',
  planning: 'search-outline',
  saving: 'download-outline',
};

interface WorkProgressProps {
  flow: ImportFlow;
  activity: Activity;
  progress: Progress;
}

export function WorkProgress({ flow, activity, progress }: WorkProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isSaving = activity === 'saving';
  return (
    <Screen
      header={<Header title={t('importing.title')} />}
      footer={
        <Button
          label={t(isSaving ? 'importing.progress.stop' : 'common.cancel')}
          variant="secondary"
          onPress={() => void requestStop(flow)}
        />
      }
    >
      <ScrollBody>
        <EmptyState
          icon={ICONS[activity]}
          title={t(`importing.progress.${activity}`)}
          message={t(isSaving ? 'importing.progress.savingHint' : 'importing.preview.nothingSaved')}
        />
        {/* The number of rows is unknown until the file has been read. */}
        {activity === 'reading' ? (
          <ActivityIndicator size="large" color={colors.primary} />
        ) : (
          <ProgressBar {...progress} />
        )}
      </ScrollBody>
    </Screen>
  );
}
