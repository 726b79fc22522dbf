import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {useNavigator} from '../../services/context';
import {messages as aboutMessages} from '../about/messages';
import {AlertSection} from './AlertSection';
import {DisplaySection} from './DisplaySection';
import {GeneralSection} from './GeneralSection';
import {messages} from './messages';
import {PurchaseSection} from './PurchaseSection';
import {ThresholdCard} from './ThresholdCard';

export function Settings(): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  return (
    <Screen title={formatMessage(messages.title)}>
      <ThresholdCard />
      <AlertSection />
      <DisplaySection />
      <GeneralSection />
      <PurchaseSection />
      <RowGroup>
        <Row
          title={formatMessage(aboutMessages.title)}
          onPress={() => navigator.push({name: 'About'})}
        />
      </RowGroup>
    </Screen>
  );
}
