import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {Section} from '../../components/forms/Section';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {useTheme} from '../../helpers/theme/useTheme';
import {useNavigator} from '../../services/context';
import {selectIsPremium} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {BillingNotice} from '../premium/BillingNotice';
import {useBilling} from '../premium/useBilling';
import {messages} from './messages';

export function PurchaseSection(): ReactNode {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  const navigator = useNavigator();
  const isPremium = useAppSelector(selectIsPremium);
  const {status, isBusy, restorePremium} = useBilling();
  return (
    <>
      <Section title={formatMessage(messages.purchases)}>
        <Row
          title={formatMessage(messages.premium)}
          value={
            isPremium ? formatMessage(messages.premiumUnlocked) : undefined
          }
          onPress={() => navigator.showModal({name: 'Premium'})}
        />
        <Row
          title={formatMessage(messages.restorePurchases)}
          aria-busy={isBusy}
          disabled={isBusy}
          accessory={
            isBusy ? (
              <ActivityIndicator aria-hidden color={colors.text} />
            ) : (
              <Icon name="reload" size={17} color="textMuted" />
            )
          }
          onPress={restorePremium}
        />
      </Section>
      <BillingNotice status={status} />
    </>
  );
}
