import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dialect } from '../dialect/dialects';
import { applyOpacity, dialectHues, radii } from '../theme';
import { AppText } from './AppText';

const SIZES = { small: 22, large: 34 };

/** The initial of a dialect, in that dialect's color. */
export function DialectBadge({ dialect, size = 'small' }: { dialect: Dialect; size?: keyof typeof SIZES }) {
  const { t } = useTranslation();
  const name = t(`dialect.names.${dialect}`);
  const { base, light } = dialectHues[dialect];
  return (
    <View
      role="img"
      aria-label={name}
      style={[
        styles.badge,
        { minWidth: SIZES[size], minHeight: SIZES[size], backgroundColor: applyOpacity(base, 0.18) },
      ]}
    >
      <AppText variant={size === 'small' ? 'badge' : 'row'} color={light}>
        {name.charAt(0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.badge },
});
