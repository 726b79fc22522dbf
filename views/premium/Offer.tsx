import {useState} from 'react';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {messages as commonMessages} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {ScreenHeading} from '../../components/ScreenHeading';
import {StatusMessage} from '../../components/StatusMessage';
import {Text} from '../../components/Text';
import {useIsShortScreen} from '../../components/useIsShortScreen';
import type {Product, ProductPeriod} from '../../services/billing';
import {useNavigator} from '../../services/context';
import {selectHasPremiumEnded} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {Benefits} from './Benefits';
import {BillingNotice} from './BillingNotice';
import {messages} from './messages';
import {getPeriodMessages} from './periodMessages';
import {PlanList} from './PlanList';
import {PricesPlaceholder} from './PricesPlaceholder';
import {StoreLinks} from './StoreLinks';
import type {Billing} from './useBilling';
import {useProducts} from './useProducts';

interface OfferProps {
  billing: Billing;
  isAddingVehicle: boolean;
}

export function Offer({billing, isAddingVehicle}: OfferProps): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  // On a short screen, a pinned footer would hide most of the plans.
  const isShortScreen = useIsShortScreen();
  const hasPremiumEnded = useAppSelector(selectHasPremiumEnded);
  const {products, isLoading, loadProducts} = useProducts();
  const [period, setPeriod] = useState<ProductPeriod>('yearly');
  const product =
    products.find(item => item.period === period) ?? products.at(0);

  const footer = (
    <>
      <BillingNotice status={billing.status} />
      {product && <BuyButton product={product} billing={billing} />}
      {!product && !isLoading && (
        <Button
          label={formatMessage(commonMessages.retry)}
          onPress={loadProducts}
        />
      )}
      <StoreLinks billing={billing} />
    </>
  );
  return (
    <Screen layout={isShortScreen ? 'form' : 'scroll'} footer={footer}>
      <ScreenHeading
        title={formatMessage(messages.title)}
        subtitle={formatMessage(
          isAddingVehicle ? messages.addVehicleSubtitle : messages.subtitle,
        )}
        onClose={navigator.close}
      />
      {hasPremiumEnded && (
        <StatusMessage kind="info" message={formatMessage(messages.ended)} />
      )}
      <View style={styles.benefits}>
        <Benefits isUnlocked={false} />
      </View>
      {product ? (
        <PlanList
          products={products}
          selectedPeriod={product.period}
          isDisabled={billing.isBusy}
          onSelect={setPeriod}
        />
      ) : (
        <PricesPlaceholder isLoading={isLoading} />
      )}
    </Screen>
  );
}

interface BuyButtonProps {
  product: Product;
  billing: Billing;
}

function BuyButton({product, billing}: BuyButtonProps): ReactNode {
  const {formatMessage} = useIntl();
  const {buy, terms} = getPeriodMessages(product.period);
  return (
    <>
      <Button
        label={formatMessage(billing.isBusy ? messages.waitingForStore : buy, {
          price: product.displayPrice,
        })}
        isBusy={billing.isBusy}
        onPress={() => billing.buyProduct(product.productId)}
      />
      <Text variant="caption" fontSize={12} color="textMuted" isCentered>
        {formatMessage(terms)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  benefits: {paddingBottom: 10},
});
