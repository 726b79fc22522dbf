import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {useSettings} from '../settings/useSettings';
import {messages} from './messages';

interface PreviewRowProps {
  /** The sound's name, for the button's accessible name. */
  name: string;
  onPreview(): void;
  /** The Row that describes the sound. */
  children: ReactNode;
}

export function PreviewRow({
  name,
  onPreview,
  children,
}: PreviewRowProps): ReactNode {
  const {formatMessage} = useIntl();
  const [{soundOn}] = useSettings();
  return (
    <View style={styles.row}>
      <IconButton
        icon="play-circle"
        label={formatMessage(messages.preview, {name})}
        disabled={!soundOn}
        onPress={onPreview}
      />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 5,
  },
  content: {flex: 1},
});
