import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Screen} from '../../components/Screen';
import {CARD_GAP, SCREEN_MARGIN} from '../../helpers/theme/metrics';
import {selectLastDrive} from '../../store/drives';
import {useAppSelector} from '../../store/hooks';
import {HomeHeader} from './HomeHeader';
import {HomeLinks} from './HomeLinks';
import {LastDriveCard} from './LastDriveCard';
import {NoDrivesCard} from './NoDrivesCard';
import {StartFooter} from './StartFooter';
import {VehicleCard} from './VehicleCard';

/** On a shorter screen a picture would push every link out of view. */
const MIN_PICTURE_FRAME_HEIGHT = 700;

export function Home(): ReactNode {
  const lastDrive = useAppSelector(selectLastDrive);
  const isFrameTall = useSafeAreaFrame().height >= MIN_PICTURE_FRAME_HEIGHT;
  // The list layout keeps Start in view at every text size.
  return (
    <Screen layout="list" footer={<StartFooter />}>
      <ScrollView contentContainerStyle={styles.content}>
        <HomeHeader />
        <VehicleCard />
        {lastDrive ? (
          <LastDriveCard drive={lastDrive} hasHistogram={isFrameTall} />
        ) : (
          <NoDrivesCard hasPicture={isFrameTall} />
        )}
        <HomeLinks />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
});
