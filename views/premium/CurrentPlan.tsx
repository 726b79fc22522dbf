import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Footnote} from '../../components/forms/Footnote';
import {Row} from '../../components/Row';
import {RowGroup} from '../../components/RowGroup';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {PRODUCT_IDS, PRODUCT_PERIODS} from '../../services/billing';
import {selectEntitlement} from '../../store/entitlement';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import {getPeriodMessages} from './periodMessages';

export function CurrentPlan(): ReactNode {
  const {formatMessage} = useIntl();
  const {formatDate} = useFormatters();
  const {productId, expiresAt} = useAppSelector(selectEntitlement);
  const period = PRODUCT_PERIODS.find(item => PRODUCT_IDS[item] === productId);
  if (period === undefined) {
    return null;
  }
  const {name, terms} = getPeriodMessages(period);
  return (
    <>
      <RowGroup>
        <Row
          title={formatMessage(messages.currentPlan)}
          value={formatMessage(name)}
        />
        {expiresAt !== null && (
          <Row
            title={formatMessage(messages.paidUntil)}
            value={formatDate(expiresAt)}
          />
        )}
      </RowGroup>
      <Footnote text={formatMessage(terms)} />
    </>
  );
}
