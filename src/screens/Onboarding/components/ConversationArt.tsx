import { useTranslation } from 'react-i18next';
import Svg, { Circle, ClipPath, Defs, G, Path, Text } from 'react-native-svg';

import { Line } from '../../../components/GuideAvatar/Face';
import { PORTRAITS } from '../../../components/GuideAvatar/portraits';
import type { GuideId } from '../../../guides/guides';
import { colors, fonts, guideHues } from '../../../theme';

function Speaker({ guideId, transform }: { guideId: GuideId; transform: string }) {
  const Portrait = PORTRAITS[guideId];
  const color = guideHues[guideId].base;
  return (
    <G transform={transform}>
      <Circle cx={60} cy={60} r={69} fill={color} opacity={0.1} />
      <Circle cx={60} cy={60} r={60} fill={color} opacity={0.3} />
      <G clipPath="url(#portrait)">
        <Portrait />
      </G>
      <Circle cx={60} cy={60} r={60} fill="none" stroke={color} strokeWidth={2.5} />
    </G>
  );
}

/** A grandson's message in English reaches his grandmother in Kriolu, across the sea. */
export function ConversationArt() {
  const { t } = useTranslation();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 300">
      <Defs>
        <ClipPath id="portrait">
          <Circle cx={60} cy={60} r={60} />
        </ClipPath>
      </Defs>
      <Line
        path="M22 170q7 7 14 0q7 7 14 0q7 7 14 0M252 122q7 7 14 0q7 7 14 0q7 7 14 0M92 286q7 7 14 0q7 7 14 0"
        color={colors.borderInput}
        width={2.5}
      />
      <Path
        d="M206 96C208 160 106 130 104 192"
        fill="none"
        stroke={colors.accentLight}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="0.1 9"
      />
      <Circle cx={156} cy={145} r={19} fill={colors.surfaceRaised} stroke={colors.accent} strokeWidth={2} />
      <Path
        d="M156 155c-15-9-11-19-4.5-19q3 0 4.5 3q1.5-3 4.5-3c6.5 0 10.5 10-4.5 19Z"
        fill={guideHues.antonio.base}
      />
      <Speaker guideId="antonio" transform="translate(12 14) scale(0.9)" />
      <Path
        d="M160 30H294q18 0 18 18V70q0 18-18 18H160q-14 0-17-12l-11-5 10-8V48q0-18 18-18Z"
        fill={colors.text}
      />
      <Text
        x={227}
        y={66}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={20}
        fill={colors.textOnAccent}
      >
        {t('onboarding.translation.english')}
      </Text>
      <Speaker guideId="maria" transform="translate(202 178) scale(0.9)" />
      <Path
        d="M22 202H164q18 0 18 18v15l10 8-11 5q-3 12-17 12H22q-18 0-18-18V220q0-18 18-18Z"
        fill={colors.accent}
      />
      <Text
        x={93}
        y={237}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={16}
        fill={colors.textOnAccent}
      >
        {t('onboarding.translation.kriolu')}
      </Text>
    </Svg>
  );
}
