import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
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

  const links = [
    {message: messages.restore, onPress: billing.restorePremium},
    {message: messages.subscriptions, onPress: billing.openSubscriptionPage},
    {message: messages.terms, onPress: () => openDocument('terms')},
    {message: messages.privacy, onPress: () => openDocument('privacy')},
  ];
  return (
    <View style={styles.links}>
      {links.map(({message, onPress}) => (
        <Touchable
          key={message.id}
          disabled={billing.isBusy}
          onPress={onPress}
          style={styles.link}>
          <Text variant="label" isCentered>
            {formatMessage(message)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap'},
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 5,
  },
});
