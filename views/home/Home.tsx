import type {ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {selectLastDrive} from '../../store/drives';
import {useAppSelector} from '../../store/hooks';
import {HomeHeader} from './HomeHeader';
import {HomeLinks} from './HomeLinks';
import {LastDriveCard} from './LastDriveCard';
import {NoDrivesCard} from './NoDrivesCard';
import {StartFooter} from './StartFooter';
import {VehicleCard} from './VehicleCard';

export function Home(): ReactNode {
  const lastDrive = useAppSelector(selectLastDrive);
  return (
    <Screen footer={<StartFooter />}>
      <HomeHeader />
      <VehicleCard />
      {lastDrive ? <LastDriveCard drive={lastDrive} /> : <NoDrivesCard />}
      <HomeLinks />
    </Screen>
  );
}
