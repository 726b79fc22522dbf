import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import type {LegalDocumentId, ScreenProps} from '../../services/navigator';
import {SafetyPoints} from '../safety-notice/SafetyPoints';
import {Clauses} from './Clauses';
import {LicenseList} from './LicenseList';
import {messages} from './messages';

const CONTENTS: Record<LegalDocumentId, ReactNode> = {
  safety: <SafetyPoints />,
  terms: <Clauses documentId="terms" />,
  privacy: <Clauses documentId="privacy" />,
  licenses: <LicenseList />,
};

export function LegalDocument({
  documentId,
}: ScreenProps['LegalDocument']): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <Screen
      title={formatMessage(messages[documentId])}
      layout={documentId === 'licenses' ? 'list' : 'scroll'}>
      {CONTENTS[documentId]}
    </Screen>
  );
}
