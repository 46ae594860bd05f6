import { useTranslation } from 'react-i18next';
import { Circle, Text } from 'react-native-svg';

import { IslandMap } from '../../../components/IslandMap/IslandMap';
import { DIALECTS } from '../../../dialect/dialects';
import { colors, dialectHues, fonts } from '../../../theme';

const LABEL_POSITIONS = {
  santiago: { x: 392, y: 372 },
  fogo: { x: 190, y: 430 },
  barlavento: { x: 318, y: 100 },
};

export function IslandsArt() {
  const { t } = useTranslation();
  return (
    <IslandMap highlightedDialects={DIALECTS}>
      {[250, 170, 90].map((radius) => (
        <Circle key={radius} cx={288} cy={270} r={radius} fill={colors.accent} opacity={0.05} />
      ))}
      {DIALECTS.map((dialect) => (
        <Text
          key={dialect}
          {...LABEL_POSITIONS[dialect]}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={30}
          fill={dialectHues[dialect].light}
        >
          {t(`dialect.names.${dialect}`)}
        </Text>
      ))}
      <Text
        x={288}
        y={280}
        textAnchor="middle"
        fontFamily={fonts.regular}
        fontSize={26}
        fill={colors.textMuted}
      >
        {t('onboarding.dialects.country')}
      </Text>
    </IslandMap>
  );
}
