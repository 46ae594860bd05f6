import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FavoriteButton } from '../../components/FavoriteButton';
import { IconButton } from '../../components/IconButton';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { SpeakerButton } from '../../components/SpeakerButton';
import { useLanguageLabel } from '../../hooks/useLanguageLabel';
import { useTextActions } from '../../hooks/useTextActions';
import type { RootScreenProps } from '../../navigation/routes';
import { getFavoriteTexts } from '../../stores/favoritesStore';
import { colors } from '../../theme';
import { styles } from './styles/FavoritesScreen.styles';

/** Shows the stored text of a favorite whose entry or guide phrase is no longer bundled. */
export function FavoriteSnapshotScreen({ route }: RootScreenProps<'FavoriteSnapshot'>) {
  const { favorite } = route.params;
  const { kind, refId, snapshotSource, snapshotTarget, sourceLang, dialect } = favorite;
  const { english, kriolu } = getFavoriteTexts(favorite);
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const languageLabel = useLanguageLabel('kea', dialect);

  return (
    <Sheet title={t('favorites.snapshot.title')}>
      <Card variant="featured" style={styles.snapshot}>
        <SectionLabel color={colors.accentLight}>{languageLabel}</SectionLabel>
        <AppText variant="result" selectable>
          {kriolu}
        </AppText>
        <AppText color={colors.textSecondary} selectable>
          {english}
        </AppText>
        <View style={styles.snapshotActions}>
          <SpeakerButton text={kriolu} language="kea" dialect={dialect} />
          <IconButton
            icon="copy-outline"
            label={t('favorites.snapshot.copy')}
            onPress={() => copyText(kriolu)}
            style={styles.copyButton}
          />
          <FavoriteButton
            kind={kind}
            refId={refId}
            source={snapshotSource}
            target={snapshotTarget}
            sourceLang={sourceLang}
            dialect={dialect}
          />
        </View>
      </Card>
      <Banner
        tone="info"
        message={t(kind === 'entry' ? 'favorites.snapshot.entry' : 'favorites.snapshot.guidePhrase')}
      />
    </Sheet>
  );
}
