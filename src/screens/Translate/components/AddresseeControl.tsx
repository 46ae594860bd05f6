import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { SectionLabel } from '../../../components/SectionLabel';
import { Segments } from '../../../components/Segments';
import type { Dialect } from '../../../dialect/dialects';
import { ADDRESSEES, PRONOUNS } from '../../../dialect/pronouns';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStores } from '../../../stores/StoresContext';
import { styles } from '../styles/TranslateScreen.styles';

/** Chooses which Kriolu pronoun translates English "you". */
export function AddresseeControl({ dialect }: { dialect: Dialect }) {
  const { t } = useTranslation();
  const { translation } = useStores();
  const addressee = useStore(translation, (state) => state.addressee);
  const isOnline = useIsOnline();
  const options = ADDRESSEES.map((value) => ({
    value,
    label: PRONOUNS[dialect][value],
    caption: t(`translate.addressee.${value}`),
  }));

  return (
    <View style={styles.section}>
      <SectionLabel>{t('translate.addressee.title')}</SectionLabel>
      <Segments
        label={t('translate.addressee.title')}
        options={options}
        value={addressee}
        disabled={!isOnline}
        onChange={translation.chooseAddressee}
      />
    </View>
  );
}
