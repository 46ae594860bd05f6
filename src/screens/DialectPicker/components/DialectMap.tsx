import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { IslandMap } from '../../../components/IslandMap/IslandMap';
import type { Dialect } from '../../../dialect/dialects';
import { ISLANDS } from '../../../dialect/islands';
import { colors } from '../../../theme';
import { styles } from '../styles/DialectPickerScreen.styles';

const MIN_MAP_HEIGHT = 96;
const MAX_MAP_HEIGHT = 230;
/** What the rest of the sheet needs at the default font size. */
const RESERVED_HEIGHT = 520;

/** Takes the height that the choices leave, and is omitted where they would have to scroll. */
export function DialectMap({ dialect }: { dialect: Dialect }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const availableHeight = windowHeight - insets.top - insets.bottom - RESERVED_HEIGHT * fontScale;
  if (availableHeight < MIN_MAP_HEIGHT) return null;

  const height = Math.min(MAX_MAP_HEIGHT, availableHeight);
  const islandNames = ISLANDS.filter((island) => island.dialect === dialect).map(({ name }) => name);
  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={t('location.mapLabel', {
          dialect: t(`dialect.names.${dialect}`),
          islands: islandNames.join(', '),
        })}
        style={{ height }}
      >
        <IslandMap highlightedDialects={[dialect]} />
      </View>
      <AppText variant="tab" color={colors.textMuted} style={styles.mapCredit}>
        {t('location.mapCredit')}
      </AppText>
    </View>
  );
}
