import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DialectChip } from '../../components/DialectChip';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { GUIDE_IDS } from '../../guides/guides';
import { GuideCard } from './components/GuideCard';
import { WordOfTheDayCard } from './components/WordOfTheDayCard';
import { styles } from './styles/GuidesScreen.styles';

export function GuidesScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <TabHeader title={t('guides.title')}>
          <DialectChip />
        </TabHeader>
      }
    >
      <ScreenScrollView>
        <WordOfTheDayCard />
        <View style={styles.grid}>
          {GUIDE_IDS.map((guideId) => (
            <GuideCard key={guideId} guideId={guideId} />
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
