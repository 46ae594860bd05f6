import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';
import { Banner } from './Banner';

function PlaceBanner() {
  const { t } = useTranslation();
  const { current, source, island, placeLabel } = useStore(useStores().dialect);
  const dialectName = t(`dialect.names.${current}`);
  const abroadLabel = placeLabel
    ? t('location.abroadIn', { place: placeLabel, dialect: dialectName })
    : t('location.abroad', { dialect: dialectName });
  const label = island ? (placeLabel ?? island) : abroadLabel;
  const message = source === 'gps' ? label : undefined;
  useAnnouncement(message);
  return message && <Banner tone="info" icon={island ? 'navigate' : 'earth'} message={message} />;
}

/** The progress or outcome of island detection. */
export function DetectionBanner() {
  const { t } = useTranslation();
  const { location } = useServices();
  const { detection } = useStores();

  switch (useStore(detection, (state) => state.status)) {
    case 'idle':
      return <PlaceBanner />;
    case 'undetermined':
      return null;
    case 'locating':
      return <Banner tone="info" icon="locate" message={t('location.locating')} />;
    case 'denied':
      return <Banner tone="warning" icon="location" message={t('location.denied')} />;
    case 'blocked':
      return (
        <Banner
          tone="warning"
          icon="location"
          message={t('location.blocked')}
          action={{ label: t('location.openSettings'), onPress: () => void location.openSettings() }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          message={t('location.failed')}
          action={{ label: t('common.retry'), onPress: () => void detection.enableAuto() }}
        />
      );
  }
}
