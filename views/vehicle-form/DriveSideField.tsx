import {useField} from 'formik';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Footnote} from '../../components/forms/Footnote';
import {RadioCard} from '../../components/forms/RadioCard';
import {RadioMark} from '../../components/forms/RadioMark';
import {messages as commonMessages} from '../../components/messages';
import {SectionTitle} from '../../components/SectionTitle';
import {Text} from '../../components/Text';
import {CARD_GAP} from '../../helpers/theme/metrics';
import {createStyleHook} from '../../helpers/theme/useTheme';
import type {VehicleDetails} from '../../services/navigator';
import {DashboardDrawing} from './DashboardDrawing';
import {messages} from './messages';

const DRIVE_SIDES = ['left', 'right'] as const;

export function DriveSideField(): ReactNode {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  const [{value}, , {setValue}] =
    useField<VehicleDetails['driveSide']>('driveSide');
  const title = formatMessage(messages.driveSide);
  return (
    <View>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title} style={styles.choices}>
        {DRIVE_SIDES.map(side => {
          const label = formatMessage(commonMessages[`${side}HandDrive`]);
          const isSelected = side === value;
          return (
            <RadioCard
              key={side}
              label={label}
              isSelected={isSelected}
              onPress={() => setValue(side)}
              style={styles.choice}>
              <DashboardDrawing driveSide={side} isSelected={isSelected} />
              <Text
                variant="label"
                fontSize={14}
                isCentered
                style={styles.label}>
                {label}
              </Text>
              <RadioMark isSelected={isSelected} />
            </RadioCard>
          );
        })}
      </View>
      <Footnote text={formatMessage(messages.driveSideHint)} />
    </View>
  );
}

const useStyles = createStyleHook(({isLargeText}) => ({
  choices: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: CARD_GAP,
    paddingBottom: 8,
  },
  choice: {...(!isLargeText && {flex: 1}), alignItems: 'center', gap: 10},
  label: {flexGrow: 1},
}));
