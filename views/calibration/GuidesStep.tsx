import {useState} from 'react';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {interpolate} from '../../monitor/math';
import type {CameraIntrinsics} from '../../vision/types';
import {
  createGuideGeometry,
  DEFAULT_GUIDES,
  NO_HOOD_LINE_Y,
} from './guideGeometry';
import type {Guides} from './guideGeometry';
import {GuideHandle} from './GuideHandle';
import {GuideLines} from './GuideLines';
import {messages} from './messages';
import {NoHoodCheckbox} from './NoHoodCheckbox';
import {StepLayout} from './StepLayout';
import {TapArea} from './TapArea';
import {useAnnouncement} from './useAnnouncement';
import {useCalibrationLayout} from './useCalibrationLayout';
import type {Attitude} from './useLevelCheck';
import {useMountChange} from './useMountChange';

/** With the lane guide left of this, the panel moves to the right to uncover it. */
const PANEL_SWAP_LANE_X = 0.47;
const HOOD_HANDLE_INSET = 44;
/** The lane handle's position from the horizon (0) to the hood (1). */
const LANE_HANDLE_RATIO = 0.62;

interface GuidesStepProps {
  intrinsics: CameraIntrinsics;
  attitude: Attitude;
  initialGuides: Guides;
  onConfirm(guides: Guides): void;
  onMountChange(): void;
  onClose(): void;
}

/** The hood and lane step. */
export function GuidesStep({
  intrinsics,
  attitude,
  initialGuides,
  onConfirm,
  onMountChange,
  onClose,
}: GuidesStepProps): ReactNode {
  const {formatMessage} = useIntl();
  const {formatPercent} = useFormatters();
  const layout = useCalibrationLayout();
  const [hoodLineY, setHoodLineY] = useState(initialGuides.hoodLineY);
  const [laneCenterX, setLaneCenterX] = useState(initialGuides.laneCenterX);
  useMountChange(attitude, onMountChange);
  useAnnouncement(formatMessage(messages.guidesTitle));

  const geometry = createGuideGeometry(intrinsics, attitude.pitchDeg, layout);
  const {horizonY} = geometry;
  const hasHood = hoodLineY !== NO_HOOD_LINE_Y;
  const hoodY = geometry.getHoodY(hoodLineY);
  // The stored fraction may lie outside this view; what the user confirms is the drawn line.
  const shownHoodLineY = hasHood ? geometry.toHoodLineY(hoodY) : NO_HOOD_LINE_Y;
  const laneX = geometry.getLaneX(laneCenterX);
  const isMirrored = laneCenterX < PANEL_SWAP_LANE_X;
  const hoodHandleInset = layout.sideMargin + HOOD_HANDLE_INSET;

  function moveHoodLine(viewY: number): void {
    setHoodLineY(geometry.toHoodLineY(viewY));
  }

  function moveLaneGuide(viewX: number): void {
    setLaneCenterX(geometry.toLaneCenterX(viewX));
  }

  function moveNearerGuide(viewX: number, viewY: number): void {
    if (hasHood && Math.abs(viewY - hoodY) < Math.abs(viewX - laneX)) {
      moveHoodLine(viewY);
    } else {
      moveLaneGuide(viewX);
    }
  }

  return (
    <>
      <TapArea onTap={moveNearerGuide}>
        <GuideLines
          laneX={laneX}
          horizonY={horizonY}
          hoodY={hasHood ? hoodY : null}
        />
      </TapArea>
      <StepLayout
        stepNumber={2}
        title={formatMessage(
          hasHood ? messages.guidesTitle : messages.laneTitle,
        )}
        description={formatMessage(
          hasHood ? messages.guidesDescription : messages.laneDescription,
        )}
        footer={
          <>
            <NoHoodCheckbox
              isChecked={!hasHood}
              onChange={isChecked =>
                setHoodLineY(
                  isChecked ? NO_HOOD_LINE_Y : DEFAULT_GUIDES.hoodLineY,
                )
              }
            />
            <Button
              label={formatMessage(messages.confirm)}
              size="small"
              onPress={() =>
                onConfirm({hoodLineY: shownHoodLineY, laneCenterX})
              }
            />
          </>
        }
        isMirrored={isMirrored}
        onClose={onClose}
      />
      {hasHood && (
        <GuideHandle
          axis="y"
          center={{
            x: isMirrored ? hoodHandleInset : layout.width - hoodHandleInset,
            y: hoodY,
          }}
          label={formatMessage(messages.hoodLine)}
          valueText={formatMessage(messages.hoodLineValue, {
            percent: formatPercent(1 - hoodY / layout.height),
          })}
          onMove={moveHoodLine}
        />
      )}
      <GuideHandle
        axis="x"
        center={{x: laneX, y: interpolate(horizonY, hoodY, LANE_HANDLE_RATIO)}}
        label={formatMessage(messages.laneGuide)}
        valueText={formatMessage(messages.laneGuideValue, {
          percent: formatPercent(laneX / layout.width),
        })}
        onMove={moveLaneGuide}
      />
    </>
  );
}
