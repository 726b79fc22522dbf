import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {messages as chartMessages} from '../../components/charts/messages';
import {Figure} from '../../components/Figure';
import {Text} from '../../components/Text';
import {
  joinQuantities,
  MISSING_VALUE,
  type Quantity,
} from '../../helpers/locale/quantityFormatters';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {CARD_GAP} from '../../helpers/theme/metrics';
import {createStyleHook} from '../../helpers/theme/useTheme';
import {computeBelowThresholdRatio, computeCoverage} from '../../store/drives';
import type {Drive} from '../../store/drives';
import {messages} from './messages';

type TileFigure = Omit<Quantity, 'text'>;

interface TileProps {
  label: string;
  spokenLabel?: string;
  figures: TileFigure[];
}

function Tile({label, spokenLabel = label, figures}: TileProps): ReactNode {
  const styles = useStyles();
  const spokenValue = joinQuantities(figures, 'spokenText');
  return (
    <Card
      accessible
      role="group"
      aria-label={`${spokenLabel}: ${spokenValue}`}
      style={styles.tile}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View style={styles.figures}>
        {figures.map(({value, unit}) => (
          <Figure key={unit} value={value} unit={unit} />
        ))}
      </View>
    </Card>
  );
}

function BelowThresholdTile({drive}: {drive: Drive}): ReactNode {
  const {formatMessage} = useIntl();
  const formatters = useFormatters();
  const threshold = formatters.formatGap(drive.thresholdS);
  const percent = formatters.formatPercent(computeBelowThresholdRatio(drive));
  const spokenDuration = joinQuantities(
    formatters.formatDuration(drive.belowThresholdS),
    'spokenText',
  );
  // Without measured time, zero would read as a drive that was never too close.
  const figure =
    drive.measuredS > 0
      ? {
          value: formatters.formatMinutesAndSeconds(drive.belowThresholdS),
          unit: percent,
          spokenText: `${spokenDuration}, ${percent}`,
        }
      : {
          value: MISSING_VALUE,
          unit: '',
          spokenText: formatMessage(chartMessages.notEnoughData),
        };
  return (
    <Tile
      label={formatMessage(messages.belowThreshold, {gap: threshold.text})}
      spokenLabel={formatMessage(messages.belowThreshold, {
        gap: threshold.spokenText,
      })}
      figures={[figure]}
    />
  );
}

function CoverageTile({drive}: {drive: Drive}): ReactNode {
  const {formatMessage} = useIntl();
  const percent = useFormatters().formatPercent(computeCoverage(drive));
  // Where the sign precedes the number, as in Turkish, it stays in the value.
  const value = percent.replace(/\s?%$/, '');
  const unit = value === percent ? '' : '%';
  return (
    <Tile
      label={formatMessage(messages.coverage)}
      figures={[{value, unit, spokenText: percent}]}
    />
  );
}

export function DriveStatistics({drive}: {drive: Drive}): ReactNode {
  const {formatMessage} = useIntl();
  const {formatDuration, formatTripDistance} = useFormatters();
  const styles = useStyles();
  return (
    <>
      <View style={styles.row}>
        <BelowThresholdTile drive={drive} />
        <CoverageTile drive={drive} />
      </View>
      <View style={styles.row}>
        <Tile
          label={formatMessage(messages.duration)}
          figures={formatDuration(drive.durationS)}
        />
        <Tile
          label={formatMessage(messages.distance)}
          figures={[formatTripDistance(drive.distanceDrivenM)]}
        />
      </View>
      <Text variant="caption" color="textMuted" style={styles.note}>
        {formatMessage(messages.coverageNote)}
      </Text>
    </>
  );
}

const useStyles = createStyleHook(({isLargeText}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP},
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '40%',
    justifyContent: 'space-between',
    gap: 4,
    paddingRight: 8,
  },
  figures: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  note: {paddingHorizontal: 4},
}));
