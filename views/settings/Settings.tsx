import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Screen} from '../../components/Screen';
import {AlertSection} from './AlertSection';
import {DisplaySection} from './DisplaySection';
import {GeneralSection} from './GeneralSection';
import {messages} from './messages';
import {PurchaseSection} from './PurchaseSection';
import {ThresholdCard} from './ThresholdCard';

export function Settings(): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <Screen title={formatMessage(messages.title)}>
      <ThresholdCard />
      <AlertSection />
      <DisplaySection />
      <PurchaseSection />
      <GeneralSection />
    </Screen>
  );
}
