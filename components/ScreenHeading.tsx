import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {createStyleHook} from '../helpers/theme/useTheme';
import {IconButton} from './IconButton';
import {messages} from './messages';
import {Text} from './Text';
import {useIsShortScreen} from './useIsShortScreen';

interface ScreenHeadingProps {
  title: string;
  subtitle: string;
  /** Adds a Close button. */
  onClose?(): void;
}

/** The large title of a screen that has no native top bar. */
export function ScreenHeading({
  title,
  subtitle,
  onClose,
}: ScreenHeadingProps): ReactNode {
  const {formatMessage} = useIntl();
  const isShortScreen = useIsShortScreen();
  const styles = useStyles();
  return (
    <View style={[styles.heading, !onClose && !isShortScreen && styles.inset]}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={isShortScreen ? 'figure' : 'title'}
          style={styles.title}>
          {title}
        </Text>
        {onClose && (
          <IconButton
            icon="close"
            label={formatMessage(messages.close)}
            onPress={onClose}
            style={styles.closeButton}
          />
        )}
      </View>
      <Text color="textMuted">{subtitle}</Text>
    </View>
  );
}

const useStyles = createStyleHook(({isLargeText}) => ({
  heading: {gap: 4, paddingBottom: 6},
  inset: {paddingTop: '8%'},
  titleRow: {flexDirection: isLargeText ? 'column-reverse' : 'row', gap: 8},
  title: {flexGrow: 1, flexShrink: 1, paddingTop: 5},
  closeButton: {marginLeft: 'auto'},
}));
