import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {messages as commonMessages} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {ScreenHeading} from '../../components/ScreenHeading';
import {useNoticeAnnouncement} from '../../components/useNoticeAnnouncement';
import {useNavigator} from '../../services/context';
import {useAddVehicle} from '../vehicles/useAddVehicle';
import {Benefits} from './Benefits';
import {BillingNotice} from './BillingNotice';
import {CurrentPlan} from './CurrentPlan';
import {messages} from './messages';
import {StoreLinks} from './StoreLinks';
import type {Billing} from './useBilling';

interface UnlockedProps {
  billing: Billing;
  isAddingVehicle: boolean;
}

export function Unlocked({billing, isAddingVehicle}: UnlockedProps): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const addVehicle = useAddVehicle();
  const title = formatMessage(messages.unlockedTitle);
  useNoticeAnnouncement(title);

  const footer = (
    <>
      <BillingNotice status={billing.status} />
      <Button
        label={formatMessage(
          isAddingVehicle ? messages.setUpVehicle : commonMessages.done,
        )}
        onPress={isAddingVehicle ? addVehicle : navigator.close}
      />
      <StoreLinks billing={billing} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeading
        title={title}
        subtitle={formatMessage(messages.unlockedSubtitle)}
        onClose={navigator.close}
      />
      <Card>
        <Benefits isUnlocked />
      </Card>
      <CurrentPlan />
    </Screen>
  );
}
