import sharp, {type Sharp} from 'sharp';

const MARK_PATH = 'assets/brand/mark.svg';
const TILE_COLOR = '#161C24';
const TILE_RADIUS_RATIO = 0.225;
/** An adaptive icon's layer is 108 dp wide, and its safe zone is a 66 dp circle. */
const ADAPTIVE_MARK_RATIO = 66 / 108;

function renderMark(sizePx: number): Sharp {
  return sharp(MARK_PATH).resize(sizePx, sizePx);
}

/** Opaque and square, as the App Store requires. Both stores round the corners themselves. */
export function renderSquareIcon(sizePx: number): Sharp {
  return renderMark(sizePx).flatten({background: TILE_COLOR});
}

export function renderRoundedIcon(sizePx: number): Sharp {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><rect width="100%" height="100%" rx="${sizePx * TILE_RADIUS_RATIO}"/></svg>`;
  return renderSquareIcon(sizePx).composite([
    {input: Buffer.from(mask), blend: 'dest-in'},
  ]);
}

export function renderAdaptiveForeground(sizePx: number): Sharp {
  const marginPx = Math.round((sizePx * (1 - ADAPTIVE_MARK_RATIO)) / 2);
  return renderMark(sizePx - 2 * marginPx).extend({
    top: marginPx,
    right: marginPx,
    bottom: marginPx,
    left: marginPx,
    background: 'transparent',
  });
}
