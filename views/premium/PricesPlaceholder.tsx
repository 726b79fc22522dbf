import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useTheme} from '../../helpers/theme/useTheme';
import {messages} from './messages';

const PLAN_LIST_HEIGHT = 254;

/** Takes the place of the plans while they load or the store is unreachable. */
export function PricesPlaceholder({
  isLoading,
}: {
  isLoading: boolean;
}): ReactNode {
  const {formatMessage} = useIntl();
  const {colors} = useTheme();
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <>
          <IconTile name="disconnect" />
          <Text variant="bodyStrong" isCentered>
            {formatMessage(messages.unreachableTitle)}
          </Text>
        </>
      )}
      <Text variant="detail" color="textMuted" isCentered>
        {formatMessage(
          isLoading ? messages.loadingPrices : messages.unreachableText,
        )}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PLAN_LIST_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
  },
});
