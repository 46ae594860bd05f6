import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AutoDialectRow } from '../../components/AutoDialectRow';
import { CardSection } from '../../components/CardSection';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Segments } from '../../components/Segments';
import { SettingsRow } from '../../components/SettingsRow';
import { useStores } from '../../stores/StoresContext';
import { colors, hues } from '../../theme';
import { DataSettings } from './components/DataSettings';

const DIRECTIONS = [
  { value: 'en-kea', source: 'en', target: 'kea' },
  { value: 'kea-en', source: 'kea', target: 'en' },
] as const;
const SPEECH_RATES = [
  { rate: 0.75, name: 'slow' },
  { rate: 1, name: 'normal' },
  { rate: 1.25, name: 'fast' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useStores();
  const { defaultDirection, speechRate, historyEnabled } = useStore(settings);

  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      <ScreenScrollView>
        <CardSection title={t('settings.sections.translation')}>
          <SettingsRow
            icon="swap-horizontal"
            title={t('settings.direction.title')}
            subtitle={t('settings.direction.subtitle')}
          >
            <Segments
              label={t('settings.direction.title')}
              options={DIRECTIONS.map(({ value, source, target }) => ({
                value,
                label: t(`common.languages.${source}`),
                caption: t('settings.direction.target', { language: t(`common.languages.${target}`) }),
              }))}
              value={defaultDirection}
              onChange={(value) => settings.update({ defaultDirection: value })}
            />
          </SettingsRow>
          <AutoDialectRow />
        </CardSection>
        <CardSection title={t('settings.sections.voice')}>
          <SettingsRow
            icon="speedometer"
            color={hues.violet.light}
            title={t('settings.speechRate.title')}
            subtitle={t('settings.speechRate.subtitle')}
          >
            <Segments
              label={t('settings.speechRate.title')}
              options={SPEECH_RATES.map(({ rate, name }) => ({
                value: rate,
                label: t('settings.speechRate.rate', { rate }),
                caption: t(`settings.speechRate.${name}`),
              }))}
              value={speechRate}
              onChange={(value) => settings.update({ speechRate: value })}
            />
          </SettingsRow>
        </CardSection>
        <CardSection title={t('settings.sections.data')}>
          <SettingsRow
            icon="time"
            color={hues.amber.light}
            title={t('settings.history.title')}
            subtitle={t(historyEnabled ? 'settings.history.on' : 'settings.history.off')}
            toggle={{
              value: historyEnabled,
              onChange: (value) => settings.update({ historyEnabled: value }),
            }}
          />
          <DataSettings />
        </CardSection>
        <CardSection title={t('settings.sections.app')}>
          <SettingsRow
            icon="information-circle"
            color={colors.info}
            title={t('settings.about.title')}
            subtitle={t('settings.about.subtitle')}
            onPress={() => navigation.navigate('About')}
          />
        </CardSection>
      </ScreenScrollView>
    </Screen>
  );
}
