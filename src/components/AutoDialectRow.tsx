import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isPermissionMissing } from '../stores/detectionStore';
import { useStores } from '../stores/StoresContext';
import { colors } from '../theme';
import { DetectionBanner } from './DetectionBanner';
import { SettingsRow } from './SettingsRow';

/** The "Auto by location" switch, with the detected place or the reason why there is none. */
export function AutoDialectRow({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const { detection, dialect } = useStores();
  const auto = useStore(dialect, (state) => state.auto);
  const status = useStore(detection, (state) => state.status);
  return (
    <SettingsRow
      title={t('location.auto')}
      {...(!isCompact && { icon: 'location', color: colors.info, subtitle: t('location.autoDescription') })}
      toggle={{
        value: auto && !isPermissionMissing(status),
        onChange: (isOn) => (isOn ? void detection.enableAuto() : detection.disableAuto()),
      }}
    >
      {auto && <DetectionBanner />}
    </SettingsRow>
  );
}
