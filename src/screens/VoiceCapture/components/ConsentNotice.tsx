import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import type { IconName } from '../../../components/Icon';
import { SettingsRow } from '../../../components/SettingsRow';
import { styles } from '../styles/VoiceCapture.styles';

const POINTS = [
  { key: 'recognizer', icon: 'phone-portrait-outline' },
  { key: 'review', icon: 'checkmark-done' },
  { key: 'control', icon: 'shield-checkmark-outline' },
] as const satisfies { key: string; icon: IconName }[];

export function ConsentNotice({ onAccept }: { onAccept: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      {POINTS.map(({ key, icon }) => (
        <SettingsRow
          key={key}
          icon={icon}
          title={t(`voice.consent.${key}.title`)}
          subtitle={t(`voice.consent.${key}.message`)}
        />
      ))}
      <Button label={t('voice.consent.accept')} icon="mic" onPress={onAccept} style={styles.separated} />
    </>
  );
}
