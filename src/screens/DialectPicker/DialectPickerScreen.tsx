import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AutoDialectRow } from '../../components/AutoDialectRow';
import { ChoiceRow } from '../../components/ChoiceRow';
import { DialectBadge } from '../../components/DialectBadge';
import { Sheet } from '../../components/Sheet';
import { type Dialect, DIALECTS } from '../../dialect/dialects';
import type { RootScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { DialectMap } from './components/DialectMap';
import { styles } from './styles/DialectPickerScreen.styles';

export function DialectPickerScreen({ navigation }: RootScreenProps<'DialectPicker'>) {
  const { t } = useTranslation();
  const { dialect } = useStores();
  const currentDialect = useStore(dialect, (state) => state.current);

  const chooseDialect = (choice: Dialect) => {
    dialect.chooseDialect(choice);
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <Sheet title={t('dialect.title')}>
      <DialectMap dialect={currentDialect} />
      <View role="radiogroup" aria-label={t('dialect.title')} style={styles.choices}>
        {DIALECTS.map((choice) => (
          <ChoiceRow
            key={choice}
            leading={<DialectBadge dialect={choice} size="large" />}
            title={t(`dialect.names.${choice}`)}
            subtitle={t(`dialect.descriptions.${choice}`)}
            isSelected={choice === currentDialect}
            onPress={() => chooseDialect(choice)}
          />
        ))}
      </View>
      <AutoDialectRow isCompact />
    </Sheet>
  );
}
