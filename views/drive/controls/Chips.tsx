import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Size} from '../../../helpers/frameProjection';
import {createStyleHook} from '../../../helpers/theme/useTheme';
import {selectChips} from '../session/selectors';
import {useDriveSelector} from '../sessionContext';
import {useChipText} from '../useChipText';
import {FittedText} from './FittedText';
import {createPanelStyle} from './panelStyle';
import {StatusIcon} from './StatusIcon';

const FONT_SIZE = 15;
const ICON_SIZE = 20;
const ICON_SPACING = 8;
const HORIZONTAL_PADDING = 12;
const VERTICAL_PADDING = 5;
const MAX_BORDER_WIDTH = 2;

/** Names what degrades the measurement. The parent arranges the chips, each within maxChipSize. */
export function Chips({maxChipSize}: {maxChipSize: Size}): ReactNode {
  const styles = useStyles();
  const getChipText = useChipText();
  const chips = useDriveSelector(selectChips);
  const textBox = {
    width:
      maxChipSize.width -
      2 * (HORIZONTAL_PADDING + MAX_BORDER_WIDTH) -
      (ICON_SIZE + ICON_SPACING),
    height: maxChipSize.height - 2 * (VERTICAL_PADDING + MAX_BORDER_WIDTH),
  };
  return chips.map(chip => (
    <View key={chip} accessible testID={`chip-${chip}`} style={styles.chip}>
      <StatusIcon name={chip} size={ICON_SIZE} />
      <FittedText
        weight="semibold"
        text={getChipText(chip)}
        box={textBox}
        fontSize={FONT_SIZE}
      />
    </View>
  ));
}

const useStyles = createStyleHook(theme => ({
  chip: {
    ...createPanelStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: ICON_SPACING,
    minHeight: 36,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
  },
}));
