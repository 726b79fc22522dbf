import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Image, StyleSheet, View} from 'react-native';
import {messages as commonMessages} from '../../components/messages';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useNavigator, useServices} from '../../services/context';
import {messages as legalMessages} from '../legal-document/messages';
import {messages} from './messages';

const DOCUMENTS = [
  {documentId: 'safety', icon: 'warning'},
  {documentId: 'terms', icon: 'file-text'},
  {documentId: 'privacy', icon: 'lock'},
  {documentId: 'licenses', icon: 'code'},
] as const;

export function About(): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {device} = useServices();
  return (
    <Screen title={formatMessage(messages.title)}>
      <View style={styles.header}>
        <Image
          aria-hidden
          source={require('../../assets/brand/app-icon.png')}
          style={styles.appIcon}
        />
        <Text role="heading" variant="title">
          {formatMessage(commonMessages.appName)}
        </Text>
        <Text color="textMuted" isCentered>
          {formatMessage(messages.tagline)}
        </Text>
      </View>
      <RowGroup>
        {DOCUMENTS.map(({documentId, icon}) => (
          <Row
            key={documentId}
            icon={icon}
            title={formatMessage(legalMessages[documentId])}
            onPress={() =>
              navigator.push({name: 'LegalDocument', props: {documentId}})
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted" isCentered>
        {formatMessage(messages.version, {version: device.getAppVersion()})}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: 4, padding: 20},
  appIcon: {width: 64, height: 64, marginBottom: 8},
});
