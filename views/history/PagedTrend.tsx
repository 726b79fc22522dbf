import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {TrendChart} from '../../components/charts/TrendChart';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import type {TrendPeriod, TrendPoint} from '../../store/trends';
import {messages} from './messages';

const PAGE_POINT_COUNT = 12;

interface PagedTrendProps {
  points: TrendPoint[];
  period: TrendPeriod;
}

/** Shows the newest PAGE_POINT_COUNT points, with buttons to reach the others. */
export function PagedTrend({points, period}: PagedTrendProps): ReactNode {
  const {formatMessage} = useIntl();
  const {formatDate, formatMonthYear} = useFormatters();
  const {thresholdS} = useAppSelector(selectSettings);
  const [requestedPageIndex, setPageIndex] = useState(0);
  const pageCount = Math.ceil(points.length / PAGE_POINT_COUNT);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  // The oldest page overlaps the next one instead of being short.
  const startIndex = Math.max(
    0,
    points.length - (pageIndex + 1) * PAGE_POINT_COUNT,
  );
  const pagePoints = points.slice(startIndex, startIndex + PAGE_POINT_COUNT);
  const formatPeriod = period === 'week' ? formatDate : formatMonthYear;
  return (
    <>
      <TrendChart points={pagePoints} period={period} thresholdS={thresholdS} />
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="left"
            label={formatMessage(messages.earlier)}
            disabled={pageIndex === pageCount - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Text
            variant="caption"
            color="textMuted"
            isCentered
            style={styles.range}>
            {formatMessage(messages.range, {
              from: formatPeriod(pagePoints[0].startMs),
              to: formatPeriod(pagePoints[pagePoints.length - 1].startMs),
            })}
          </Text>
          <IconButton
            icon="right"
            label={formatMessage(messages.later)}
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 12},
  range: {flex: 1},
});
