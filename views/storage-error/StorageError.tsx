import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Icon} from '../../components/Icon';
import {messages as commonMessages} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {loadWithoutCorruptValues} from '../../store/persistence/quarantine';
import {selectCorruptKey, selectReadStatus} from '../../store/storageStatus';
import {messages} from './messages';

/** Shown while storage cannot be read. The app leaves it when a read succeeds. */
export function StorageError(): ReactNode {
  const {formatMessage} = useIntl();
  const store = useAppStore();
  const isLoading = useAppSelector(selectReadStatus) === 'loading';
  const isCorrupt = useAppSelector(selectCorruptKey) !== null;
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const retryFailedText = formatMessage(messages.retryFailed);

  async function retryLoad(load: () => Promise<void>): Promise<void> {
    setIsConfirming(false);
    await load();
    if (selectReadStatus(store.getState()) === 'failed') {
      setHasRetryFailed(true);
      AccessibilityInfo.announceForAccessibility(retryFailedText);
    }
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={formatMessage(commonMessages.retry)}
            isBusy={isLoading}
            onPress={() => retryLoad(store.load)}
          />
          {isCorrupt && (
            <Button
              variant="plain"
              size="small"
              label={formatMessage(messages.skip)}
              isDisabled={isLoading}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </>
      }>
      <View style={styles.content}>
        <Icon name="database" size={56} color="textMuted" />
        <Text role="heading" variant="figure" isCentered style={styles.title}>
          {formatMessage(messages.title)}
        </Text>
        <Text color="textMuted" isCentered>
          {formatMessage(isCorrupt ? messages.corrupt : messages.unreadable)}
        </Text>
        {hasRetryFailed && (
          <Text variant="bodyStrong" isCentered>
            {retryFailedText}
          </Text>
        )}
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={formatMessage(messages.skipTitle)}
          message={formatMessage(messages.skipMessage)}
          confirmLabel={formatMessage(messages.skipConfirm)}
          onConfirm={() => retryLoad(() => loadWithoutCorruptValues(store))}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 8,
  },
  title: {marginTop: 12},
});
