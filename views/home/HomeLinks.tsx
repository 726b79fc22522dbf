import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {useNavigator} from '../../services/context';
import {selectDriveCount} from '../../store/drives';
import {selectIsPremium} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

export function HomeLinks(): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const count = useAppSelector(selectDriveCount);
  const isPremium = useAppSelector(selectIsPremium);
  return (
    <RowGroup>
      <Row
        icon="history"
        title={formatMessage(messages.history)}
        value={
          count > 0 ? formatMessage(messages.driveCount, {count}) : undefined
        }
        onPress={() => navigator.push({name: 'History'})}
      />
      <Row
        icon="setting"
        title={formatMessage(messages.settings)}
        onPress={() => navigator.push({name: 'Settings'})}
      />
      <Row
        icon="star"
        title={formatMessage(messages.premium)}
        value={isPremium ? formatMessage(messages.premiumActive) : undefined}
        onPress={() => navigator.showModal({name: 'Premium'})}
      />
    </RowGroup>
  );
}
