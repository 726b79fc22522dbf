import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import {IconParagraph} from '../../components/IconParagraph';
import {messages as commonMessages} from '../../components/messages';
import {Text} from '../../components/Text';
import type {Message} from '../../helpers/locale/defineScopedMessages';
import {useServices} from '../../services/context';
import type {
  LocationPermission,
  PermissionStatus,
} from '../../services/permissions';
import {messages} from './messages';

interface PermissionContent {
  icon: IconName;
  title: Message;
  text: Message;
  /** The states that only the system's Settings app can change. */
  problems: Partial<
    Record<LocationPermission, {label: Message; help: Message}>
  >;
}

const CONTENT: Record<keyof PermissionStatus, PermissionContent> = {
  camera: {
    icon: 'camera',
    title: messages.cameraTitle,
    text: messages.cameraText,
    problems: {
      blocked: {
        label: messages.cameraBlocked,
        help: messages.cameraBlockedHelp,
      },
    },
  },
  location: {
    icon: 'dashboard',
    title: messages.locationTitle,
    text: messages.locationText,
    problems: {
      blocked: {
        label: messages.locationDenied,
        help: messages.locationDeniedHelp,
      },
      approximate: {
        label: messages.locationApproximate,
        help: messages.locationApproximateHelp,
      },
    },
  },
};

interface PermissionCardProps {
  permission: keyof PermissionStatus;
  state: LocationPermission;
  /** Draws the card's button as the screen's main action. */
  isPrimary: boolean;
  onRequest(): void;
}

export function PermissionCard({
  permission,
  state,
  isPrimary,
  onRequest,
}: PermissionCardProps): ReactNode {
  const {formatMessage} = useIntl();
  const {permissions} = useServices();
  const {icon, title, text, problems} = CONTENT[permission];
  const problem = problems[state];
  const actionLabel = formatMessage(
    problem ? commonMessages.openSettings : messages.grant,
  );
  return (
    <Card style={styles.card}>
      <IconParagraph
        icon={icon}
        title={formatMessage(title)}
        text={formatMessage(text)}>
        {state === 'granted' && (
          <StateLabel isGranted label={formatMessage(messages.granted)} />
        )}
        {problem && (
          <>
            <StateLabel
              isGranted={false}
              label={formatMessage(problem.label)}
            />
            <Text variant="detail">{formatMessage(problem.help)}</Text>
          </>
        )}
      </IconParagraph>
      {state !== 'granted' && (
        <Button
          size="small"
          variant={isPrimary ? 'primary' : 'secondary'}
          label={actionLabel}
          accessibleName={formatMessage(messages.actionLabel, {
            action: actionLabel,
            permission: formatMessage(title),
          })}
          onPress={problem ? () => permissions.openSettings() : onRequest}
        />
      )}
    </Card>
  );
}

interface StateLabelProps {
  label: string;
  isGranted: boolean;
}

function StateLabel({label, isGranted}: StateLabelProps): ReactNode {
  const color = isGranted ? 'success' : 'text';
  const icon = isGranted ? 'check-circle' : 'exclamation-circle';
  return (
    <View style={styles.state}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.stateText}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: 14},
  state: {flexDirection: 'row', alignItems: 'center', gap: 7, paddingTop: 12},
  stateText: {flexShrink: 1},
});
