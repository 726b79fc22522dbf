import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TEXT_VARIANTS} from '../helpers/theme/typography';
import {Text} from './Text';

const UNIT_STYLES = {
  headline: {fontSize: 26, weight: 'semibold'},
  figure: {fontSize: 15, weight: 'regular'},
  heading: {fontSize: 15, weight: 'regular'},
} as const;

interface FigureProps {
  value: string;
  unit: string;
  variant?: keyof typeof UNIT_STYLES;
}

/** A large number with a small, muted unit on its baseline. */
export function Figure({
  value,
  unit,
  variant = 'figure',
}: FigureProps): ReactNode {
  return (
    <View style={styles.figure}>
      <Text variant={variant} isTabular>
        {value}
      </Text>
      <Text
        {...UNIT_STYLES[variant]}
        color="textMuted"
        maxFontScale={TEXT_VARIANTS[variant].maxFontScale}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {flexDirection: 'row', alignItems: 'baseline', columnGap: 4},
});
