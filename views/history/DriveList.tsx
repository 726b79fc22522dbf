import {useMemo, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {SectionList, StyleSheet} from 'react-native';
import {SectionTitle} from '../../components/SectionTitle';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {useLocale} from '../../helpers/locale/useLocale';
import {SCREEN_MARGIN} from '../../helpers/theme/metrics';
import {useTodayMs} from '../../helpers/useTodayMs';
import type {Drive} from '../../store/drives';
import {selectUnlockedDriveLimit} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {DriveListItem} from './DriveListItem';
import {groupDrives, type DriveSection} from './driveSections';
import {messages} from './messages';
import {TrendCard} from './TrendCard';

export function DriveList({drives}: {drives: Drive[]}): ReactNode {
  const {formatMessage} = useIntl();
  const {formatMonthYear} = useFormatters();
  const {weekStartsOn} = useLocale();
  const todayMs = useTodayMs();
  const unlockedDriveLimit = useAppSelector(selectUnlockedDriveLimit);
  const sections = useMemo(
    () => groupDrives(drives, todayMs, weekStartsOn),
    [drives, todayMs, weekStartsOn],
  );
  return (
    <SectionList<Drive, DriveSection>
      // A new day changes the relative dates of the memoised rows.
      key={todayMs}
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <TrendCard nowMs={todayMs} weekStartsOn={weekStartsOn} />
      }
      renderSectionHeader={({section: {month}}) => (
        <SectionTitle
          title={
            month ? formatMonthYear(month) : formatMessage(messages.thisWeek)
          }
        />
      )}
      renderItem={({item, index, section}) => (
        <DriveListItem
          drive={item}
          isLocked={section.firstDriveIndex + index >= unlockedDriveLimit}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
});
