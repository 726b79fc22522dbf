import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Message} from '../../helpers/locale/defineScopedMessages';
import {MIN_TOUCH_SIZE} from '../../helpers/theme/metrics';
import {useNavigator} from '../../services/context';
import type {LegalDocumentId} from '../../services/navigator';
import {messages} from './messages';
import type {Billing} from './useBilling';

/** The links that the app stores require beside a subscription offer. */
export function StoreLinks({billing}: {billing: Billing}): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();

  function openDocument(documentId: LegalDocumentId): void {
    navigator.push({name: 'LegalDocument', props: {documentId}});
  }

  function renderLink(message: Message, onPress: () => void): ReactNode {
    return (
      <Touchable
        disabled={billing.isBusy}
        onPress={onPress}
        style={styles.link}>
        <Text variant="label" isCentered>
          {formatMessage(message)}
        </Text>
      </Touchable>
    );
  }

  // The links wrap in pairs, so that none is left alone on a line.
  return (
    <View style={styles.links}>
      <View style={styles.pair}>
        {renderLink(messages.restore, billing.restorePremium)}
        {renderLink(messages.subscriptions, billing.openSubscriptionPage)}
      </View>
      <View style={styles.pair}>
        {renderLink(messages.terms, () => openDocument('terms'))}
        {renderLink(messages.privacy, () => openDocument('privacy'))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap'},
  pair: {maxWidth: '100%', flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap'},
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 5,
  },
});
