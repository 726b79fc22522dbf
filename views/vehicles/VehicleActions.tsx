import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Message} from '../../helpers/locale/defineScopedMessages';
import {MIN_TOUCH_SIZE} from '../../helpers/theme/metrics';
import type {ColorName} from '../../helpers/theme/theme';
import {useTheme} from '../../helpers/theme/useTheme';
import {useNavigator} from '../../services/context';
import type {Vehicle} from '../../store/vehicles';
import {useCameraGuard} from '../permissions/useCameraGuard';
import {messages} from './messages';

/** On a narrower screen, the three actions fit on one line only without icons. */
const MIN_WIDTH_FOR_ICONS = 375;

interface VehicleActionsProps {
  vehicle: Vehicle;
  /** Leaves only Delete. */
  isReadOnly: boolean;
  onDelete(): void;
}

export function VehicleActions({
  vehicle: {id: vehicleId, name},
  isReadOnly,
  onDelete,
}: VehicleActionsProps): ReactNode {
  const navigator = useNavigator();
  const runWithCamera = useCameraGuard();
  const {isLargeText} = useTheme();

  function openForm(): void {
    navigator.showModal({
      name: 'VehicleForm',
      props: {mode: 'edit', vehicleId},
    });
  }

  function openCalibration(): void {
    navigator.showModal({name: 'Calibration', props: {vehicleId}});
  }

  return (
    <View style={!isLargeText && styles.actions}>
      {!isReadOnly && (
        <>
          <Action
            name={name}
            icon="edit"
            label={messages.edit}
            onPress={openForm}
          />
          <Action
            name={name}
            icon="aim"
            label={messages.recalibrate}
            onPress={() => runWithCamera(openCalibration)}
          />
        </>
      )}
      <Action
        name={name}
        icon="delete"
        label={messages.delete}
        color="destructive"
        onPress={onDelete}
      />
    </View>
  );
}

interface ActionProps {
  /** The vehicle's name, which tells a screen reader's user the cards apart. */
  name: string;
  icon: IconName;
  label: Message;
  color?: ColorName;
  onPress(): void;
}

function Action({name, icon, label, color, onPress}: ActionProps): ReactNode {
  const {formatMessage} = useIntl();
  const action = formatMessage(label);
  const hasIcon = useSafeAreaFrame().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <Touchable
      aria-label={formatMessage(messages.actionLabel, {action, name})}
      onPress={onPress}
      style={styles.action}>
      {hasIcon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" fontSize={14} color={color} style={styles.label}>
        {action}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: {flexShrink: 1},
});
