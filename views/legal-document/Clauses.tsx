import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {CARD_PADDING} from '../../helpers/theme/metrics';
import {messages} from './messages';

/** Each name is the prefix of a title message and a text message. */
const CLAUSE_NAMES = {
  terms: [
    'termsAid',
    'termsDriver',
    'termsSubscription',
    'termsLapse',
    'termsWarranty',
  ],
  privacy: [
    'privacyLocal',
    'privacyCamera',
    'privacyLocation',
    'privacyStorage',
    'privacyPurchases',
    'privacyVoice',
    'privacyDeletion',
    'privacyContact',
  ],
} as const;

interface ClausesProps {
  documentId: keyof typeof CLAUSE_NAMES;
}

export function Clauses({documentId}: ClausesProps): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <RowGroup>
      {CLAUSE_NAMES[documentId].map(name => (
        <View key={name} style={styles.clause}>
          <Text role="heading" variant="bodyStrong">
            {formatMessage(messages[`${name}Title`])}
          </Text>
          <Text fontSize={15} color="textMuted">
            {formatMessage(messages[`${name}Text`])}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  clause: {gap: 4, paddingVertical: CARD_PADDING},
});
