import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CONTROL_RADIUS} from '../helpers/theme/metrics';
import type {ColorName} from '../helpers/theme/theme';
import {createStyleHook} from '../helpers/theme/useTheme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {useNoticeAnnouncement} from './useNoticeAnnouncement';

const ICONS = {
  info: {name: 'info-circle', color: 'text'},
  waiting: {name: 'clock-circle', color: 'text'},
  success: {name: 'check-circle', color: 'success'},
  error: {name: 'exclamation-circle', color: 'text'},
} satisfies Record<string, {name: IconName; color: ColorName}>;

export type StatusKind = keyof typeof ICONS;

interface StatusMessageProps {
  kind: StatusKind;
  message: string;
}

/** An inline notice that screen readers announce when it appears or changes. */
export function StatusMessage({kind, message}: StatusMessageProps): ReactNode {
  const styles = useStyles();
  useNoticeAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.notice}>
      <Icon {...ICONS[kind]} size={20} />
      <Text variant="detail" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({colors, outline}) => ({
  notice: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  message: {flex: 1},
}));
