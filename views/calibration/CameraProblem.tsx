import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {messages as commonMessages} from '../../components/messages';
import {Text} from '../../components/Text';
import {MIN_TOUCH_SIZE} from '../../helpers/theme/metrics';
import {messages} from './messages';
import {useAnnouncement} from './useAnnouncement';
import {useCalibrationLayout} from './useCalibrationLayout';

const PROBLEMS = {
  permission: {
    icon: 'camera',
    title: messages.cameraPermissionTitle,
    description: messages.cameraPermissionDescription,
  },
  camera: {
    icon: 'warning',
    title: messages.cameraFailureTitle,
    description: messages.cameraFailureDescription,
  },
  model: {
    icon: 'warning',
    title: messages.modelFailureTitle,
    description: messages.modelFailureDescription,
  },
} as const;

interface CameraProblemProps {
  problem: keyof typeof PROBLEMS;
  /** The button that resolves the problem. */
  action: ReactNode;
  onClose(): void;
}

export function CameraProblem({
  problem,
  action,
  onClose,
}: CameraProblemProps): ReactNode {
  const {formatMessage} = useIntl();
  const {sideMargin, verticalMargin} = useCalibrationLayout();
  const {icon, title, description} = PROBLEMS[problem];
  useAnnouncement(formatMessage(title));
  return (
    <>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {
            paddingHorizontal: sideMargin + MIN_TOUCH_SIZE,
            paddingVertical: verticalMargin,
          },
        ]}>
        <IconTile name={icon} />
        <Text role="heading" variant="title" fontSize={24} isCentered>
          {formatMessage(title)}
        </Text>
        <Text color="textMuted" isCentered style={styles.description}>
          {formatMessage(description)}
        </Text>
        <View style={styles.action}>{action}</View>
      </ScrollView>
      <IconButton
        icon="close"
        label={formatMessage(commonMessages.close)}
        onPress={onClose}
        style={[styles.close, {top: verticalMargin, right: sideMargin}]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  description: {maxWidth: 440},
  action: {minWidth: 220, marginTop: 8},
  close: {position: 'absolute'},
});
