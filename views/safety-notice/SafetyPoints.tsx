import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {IconParagraph} from '../../components/IconParagraph';
import {RoadIllustration} from '../../components/road/RoadIllustration';
import {Text} from '../../components/Text';
import {useIsShortScreen} from '../../components/useIsShortScreen';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {SCREEN_MARGIN} from '../../helpers/theme/metrics';
import {messages} from './messages';

const EXAMPLE_GAP_S = 2.4;
const PICTURE_HEIGHT_RATIO = 0.26;

const POINTS = [
  {icon: 'eye', title: messages.drivingTitle, text: messages.drivingText},
  {icon: 'warning', title: messages.errorsTitle, text: messages.errorsText},
  {icon: 'lock', title: messages.privacyTitle, text: messages.privacyText},
] as const;

/** The notice itself, shown at first launch and from About. */
export function SafetyPoints(): ReactNode {
  const {formatMessage} = useIntl();
  const {formatGap} = useFormatters();
  const {width, height} = useSafeAreaFrame();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.notice}>
      {!isShortScreen && (
        <RoadIllustration
          width={width - 2 * SCREEN_MARGIN}
          height={height * PICTURE_HEIGHT_RATIO}>
          <Text variant="title" fontSize={36} maxFontScale={1}>
            {formatGap(EXAMPLE_GAP_S).text}
          </Text>
        </RoadIllustration>
      )}
      <Text role="heading" variant={isShortScreen ? 'figure' : 'title'}>
        {formatMessage(messages.title)}
      </Text>
      {POINTS.map(({icon, title, text}) => (
        <IconParagraph
          key={icon}
          icon={icon}
          title={formatMessage(title)}
          text={formatMessage(text)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {gap: 16, paddingTop: 16},
});
