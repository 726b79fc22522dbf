import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useScreenAppearance} from '../../components/useScreenAppearance';
import {createStyleHook} from '../../helpers/theme/useTheme';
import {useNavigator, useServices} from '../../services/context';
import {useAppSelector, useAppStore} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {Announcements} from './Announcements';
import {AlertBorder} from './controls/AlertBorder';
import {LargeLayout} from './layout/LargeLayout';
import {StandardLayout} from './layout/StandardLayout';
import {createDriveSession} from './session/driveSession';
import type {DriveSession} from './session/driveSession';
import {SessionContext} from './sessionContext';
import {useAlertSpeech} from '../sound-packs/useAlertSpeech';

/** Runs one drive while the screen is mounted, and opens its Summary when it ends. */
function useDriveSession(): DriveSession {
  const services = useServices();
  const store = useAppStore();
  const navigator = useNavigator();
  const speech = useAlertSpeech();
  const [session] = useState(() =>
    createDriveSession({
      services,
      store,
      speech,
      onFinish: props =>
        navigator.setRoot({name: 'Home'}, {name: 'Summary', props}),
    }),
  );
  useEffect(() => {
    session.start();
    return session.dispose;
  }, [session]);
  // Only Stop ends a drive, so Android's Back does nothing.
  useEffect(() => navigator.interceptBack(() => {}), [navigator]);
  return session;
}

export function Drive(): ReactNode {
  useScreenAppearance();
  const styles = useStyles();
  const session = useDriveSession();
  const isLarge = useAppSelector(state => selectSettings(state).largeReadout);
  return (
    <SessionContext value={session}>
      <View testID="drive" style={styles.screen}>
        {isLarge ? <LargeLayout /> : <StandardLayout />}
        <AlertBorder />
        <Announcements />
      </View>
    </SessionContext>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
}));
