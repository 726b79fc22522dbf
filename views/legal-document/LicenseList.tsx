import {useState} from 'react';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {FlatList, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Text} from '../../components/Text';
import {SCREEN_MARGIN} from '../../helpers/theme/metrics';
import {createStyleHook} from '../../helpers/theme/useTheme';
import licenses from './licenses.json';
import {messages} from './messages';

type Notice = (typeof licenses.notices)[number];

/** The contents of licenses.json, which `npm run build:licenses` writes. */
export function LicenseList(): ReactNode {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  return (
    <FlatList
      data={licenses.notices}
      keyExtractor={notice => notice.name}
      initialNumToRender={16}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Text variant="detail" color="textMuted" style={styles.intro}>
          {formatMessage(messages.licensesIntro)}
        </Text>
      }
      renderItem={({item}) => <LicenseRow notice={item} />}
    />
  );
}

function LicenseRow({notice}: {notice: Notice}): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <Row
        title={notice.name}
        subtitle={notice.license}
        aria-expanded={isExpanded}
        accessory={
          <Icon name={isExpanded ? 'up' : 'down'} size={14} color="textMuted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {`${notice.attribution}\n\n${licenses.texts[notice.textIndex]}`.trim()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  list: {paddingHorizontal: SCREEN_MARGIN},
  intro: {paddingTop: 8, paddingBottom: 16},
  row: {borderTopWidth: 1, borderTopColor: colors.border},
  text: {paddingBottom: 16},
}));
