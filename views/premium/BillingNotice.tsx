import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StatusMessage} from '../../components/StatusMessage';
import type {StatusKind} from '../../components/StatusMessage';
import type {Message} from '../../helpers/locale/defineScopedMessages';
import {selectIsPremium} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import type {BillingStatus} from './useBilling';

type Notices = Partial<Record<BillingStatus, [StatusKind, Message]>>;

// The entitlement can change after a request, so each tier lists the statuses still true of it.
const FREE_NOTICES: Notices = {
  purchaseTimedOut: ['waiting', messages.purchaseTimedOut],
  purchaseFailed: ['error', messages.purchaseFailed],
  cancelled: ['info', messages.cancelled],
  pending: ['waiting', messages.pending],
  nothingToRestore: ['info', messages.nothingToRestore],
  storeUnreachable: ['error', messages.storeUnreachable],
};

const PREMIUM_NOTICES: Notices = {
  alreadyOwned: ['success', messages.alreadyOwned],
  restored: ['success', messages.restored],
  storeUnreachable: ['error', messages.storeUnreachable],
};

/** The outcome of the latest purchase or restore, if it has one to show. */
export function BillingNotice({status}: {status: BillingStatus}): ReactNode {
  const {formatMessage} = useIntl();
  const isPremium = useAppSelector(selectIsPremium);
  const notice = (isPremium ? PREMIUM_NOTICES : FREE_NOTICES)[status];
  if (!notice) {
    return null;
  }
  const [kind, message] = notice;
  return <StatusMessage kind={kind} message={formatMessage(message)} />;
}
