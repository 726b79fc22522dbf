import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView} from 'react-native';
import Dialog from 'react-native-ui-lib/dialog';
import {CARD_GAP, SCREEN_MARGIN} from '../helpers/theme/metrics';
import {createStyleHook, useTheme} from '../helpers/theme/useTheme';
import {Button} from './Button';
import {messages} from './messages';
import {Text} from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** Names the destructive action. */
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. It shows for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const styles = useStyles();
  const cancelLabel = formatMessage(messages.cancel);
  return (
    <Dialog
      visible
      center
      disableAnimation
      onDismiss={onCancel}
      containerStyle={styles.dialog}
      modalProps={{
        accessibilityLabel: cancelLabel,
        overlayBackgroundColor: colors.scrim,
      }}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
        <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
        <Button
          variant="destructive"
          size="small"
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ScrollView>
    </Dialog>
  );
}

const useStyles = createStyleHook(({colors, outline}) => ({
  dialog: {
    ...outline,
    width: '88%',
    maxWidth: 380,
    maxHeight: '85%',
    borderRadius: 28,
    backgroundColor: colors.surface,
  },
  content: {gap: 8, padding: SCREEN_MARGIN + 4, paddingBottom: CARD_GAP},
  message: {marginBottom: CARD_GAP},
}));
