import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import logo from '../../../assets/images/splash.png';
import { AppText } from '../../components/AppText';
import { CardSection } from '../../components/CardSection';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { colors } from '../../theme';
import { styles } from './styles/AboutScreen.styles';

const SECTIONS = ['making', 'privacy', 'credits'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const getItems = (section: (typeof SECTIONS)[number]): Record<string, { title: string; text: string }> =>
    t(`about.${section}.items`, { returnObjects: true });

  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <ScreenScrollView>
        <View style={styles.identity}>
          <Image source={logo} aria-hidden style={styles.logo} />
          <AppText variant="hero">{t('common.appName')}</AppText>
          <AppText variant="caption" color={colors.textMuted} selectable>
            {t('about.version', { version: Constants.expoConfig?.version })}
          </AppText>
          <AppText color={colors.textSecondary} isCentered style={styles.meaning}>
            {t('about.meaning')}
          </AppText>
        </View>
        {SECTIONS.map((section) => (
          <CardSection key={section} title={t(`about.${section}.title`)}>
            {Object.values(getItems(section)).map(({ title, text }) => (
              <View key={title} accessible style={styles.item}>
                <AppText variant="row">{title}</AppText>
                <AppText variant="bodySmall" color={colors.textSecondary}>
                  {text}
                </AppText>
              </View>
            ))}
          </CardSection>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
