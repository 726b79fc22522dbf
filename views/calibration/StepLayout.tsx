import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {messages as commonMessages} from '../../components/messages';
import {Text} from '../../components/Text';
import {CARD_PADDING, CARD_RADIUS} from '../../helpers/theme/metrics';
import {createStyleHook, useTheme} from '../../helpers/theme/useTheme';
import {messages} from './messages';
import {useCalibrationLayout} from './useCalibrationLayout';

const STEP_NUMBERS = [1, 2, 3];
const NARROW_PANEL_WIDTH = 250;

interface StepLayoutProps {
  stepNumber: number;
  title: string;
  description: string;
  /** Live status, under the description. */
  status?: ReactNode;
  /** Stays at the panel's bottom while the rest scrolls. */
  footer?: ReactNode;
  /** Puts the panel on the right. */
  isMirrored?: boolean;
  onClose(): void;
  /** Centred in the space beside the panel. */
  children?: ReactNode;
}

/** The instruction panel and close button of a step. Touches elsewhere pass through. */
export function StepLayout({
  stepNumber,
  title,
  description,
  status,
  footer,
  isMirrored = false,
  onClose,
  children,
}: StepLayoutProps): ReactNode {
  const intl = useIntl();
  const {isLargeText} = useTheme();
  const styles = useStyles();
  const {sideMargin, verticalMargin, panelWidth} = useCalibrationLayout();
  const isNarrow = panelWidth < NARROW_PANEL_WIDTH;
  const isStatusFirst = isNarrow || isLargeText;
  return (
    <View
      style={[
        styles.screen,
        isMirrored && styles.mirrored,
        {paddingHorizontal: sideMargin, paddingVertical: verticalMargin},
      ]}>
      <View style={[styles.panel, {width: panelWidth}]}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          <View style={styles.segments}>
            {STEP_NUMBERS.map(number => (
              <View
                key={number}
                style={[styles.segment, number <= stepNumber && styles.reached]}
              />
            ))}
          </View>
          <View>
            <Text variant="label" color="textMuted" maxFontScale={1.3}>
              {intl.formatMessage(messages.stepCount, {
                stepNumber,
                stepCount: STEP_NUMBERS.length,
              })}
            </Text>
            <Text role="heading" variant="title" fontSize={isNarrow ? 21 : 24}>
              {title}
            </Text>
          </View>
          {/* Where space is short, the description would push the status out of view. */}
          {isStatusFirst && status}
          <Text
            color="textMuted"
            fontSize={isNarrow ? 14 : 15}
            maxFontScale={1.5}>
            {description}
          </Text>
          {!isStatusFirst && status}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      <View style={styles.imageArea}>
        {children}
        <IconButton
          icon="close"
          label={intl.formatMessage(commonMessages.close)}
          onPress={onClose}
          style={isMirrored ? styles.closeLeft : styles.closeRight}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors, outline, isLargeText}) => ({
  screen: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  mirrored: {flexDirection: 'row-reverse'},
  panel: {
    ...outline,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.overlay,
    overflow: 'hidden',
  },
  content: {gap: 8, padding: CARD_PADDING, paddingBottom: 4},
  segments: {flexDirection: 'row', gap: 5},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.text,
    opacity: 0.2,
  },
  reached: {opacity: 1},
  footer: {
    gap: 4,
    padding: CARD_PADDING,
    paddingTop: 8,
    borderTopWidth: isLargeText ? 1 : 0,
    borderColor: colors.border,
  },
  imageArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  closeLeft: {position: 'absolute', top: 0, left: 0},
  closeRight: {position: 'absolute', top: 0, right: 0},
}));
