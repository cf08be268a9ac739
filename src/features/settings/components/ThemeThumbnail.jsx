import { Fragment } from 'react';
import Svg, { ClipPath, Defs, G, Polygon, Rect } from 'react-native-svg';
import { THEMES } from '../../../constants/theme';
import { SWATCHES } from '../../../domain/swatches';

const ROWS = [
  { y: 9, colour: SWATCHES.violet, barWidth: 48 },
  { y: 28, colour: SWATCHES.blue, barWidth: 28 },
  { y: 47, colour: SWATCHES.orange, barWidth: 42 },
];

function renderRows({ colors, getPriorityColor }) {
  return (
    <>
      <Rect width={100} height={72} fill={colors.background} />
      {ROWS.map(({ y, colour, barWidth }) => (
        <Fragment key={y}>
          <Rect x={9} y={y} width={82} height={16} rx={7} fill={colors.surface} />
          <Rect x={16} y={y + 5.5} width={68} height={5} rx={2.5} fill={colors.surfaceMuted} />
          <Rect
            x={16}
            y={y + 5.5}
            width={barWidth}
            height={5}
            rx={2.5}
            fill={getPriorityColor(colour)}
          />
        </Fragment>
      ))}
    </>
  );
}

/** A miniature of Today in `appearance`. 'system' shows both themes, split diagonally. */
export function ThemeThumbnail({ appearance }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 72" preserveAspectRatio="xMidYMid slice">
      {renderRows(appearance === 'dark' ? THEMES.dark : THEMES.light)}
      {appearance === 'system' && (
        <>
          <Defs>
            <ClipPath id="darkHalf">
              <Polygon points="62,0 100,0 100,72 38,72" />
            </ClipPath>
          </Defs>
          <G clipPath="url(#darkHalf)">{renderRows(THEMES.dark)}</G>
        </>
      )}
    </Svg>
  );
}
