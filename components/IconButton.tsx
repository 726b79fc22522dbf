import type {ReactNode} from 'react';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
}

export function IconButton({
  icon,
  label,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props}>
      <IconTile name={icon} />
    </Touchable>
  );
}
