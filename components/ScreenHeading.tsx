import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from './IconButton';
import {messages} from './messages';
import {Text} from './Text';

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
  return (
    <View style={[styles.heading, !onClose && styles.inset]}>
      {onClose && (
        <IconButton
          icon="close"
          label={formatMessage(messages.close)}
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textMuted">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 6, paddingBottom: 6},
  inset: {paddingTop: '10%'},
  closeButton: {alignSelf: 'flex-end'},
});
