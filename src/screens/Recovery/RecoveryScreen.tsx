import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { colors } from '../../theme';

/** Replaces the app after a render error or a failed load. Its action restarts the app from storage. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      <ScreenScrollView>
        <EmptyState
          icon="alert-circle"
          color={colors.error}
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
          action={{ label: t('common.recovery.action'), onPress: resetErrorBoundary }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
