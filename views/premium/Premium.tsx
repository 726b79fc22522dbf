import type {ReactNode} from 'react';
import type {ScreenProps} from '../../services/navigator';
import {selectIsPremium} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {Offer} from './Offer';
import {Unlocked} from './Unlocked';
import {useBilling} from './useBilling';

export function Premium({nextAction}: ScreenProps['Premium']): ReactNode {
  const billing = useBilling();
  const Content = useAppSelector(selectIsPremium) ? Unlocked : Offer;
  return (
    <Content billing={billing} isAddingVehicle={nextAction === 'addVehicle'} />
  );
}
