import { Fragment } from 'react';
import { RingArc } from '../../../components/RingArc';
import { RingCanvas } from '../../../components/RingCanvas';
import { TINT_OPACITY } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { sumBudgetMin } from '../../../domain/usage';

// The fraction of a turn between two arcs: room for both round caps and a visible space.
const GAP_FRACTION = 0.05;

/** One arc for each of `budgets`, `{ colour, dailyBudgetMin, usedMin }`, filled as far as it is used. */
export function BudgetRing({ size, budgets, center }) {
  const { getPriorityColor } = useTheme();
  const fractionPerMinute = (1 - budgets.length * GAP_FRACTION) / sumBudgetMin(budgets);

  return (
    <RingCanvas size={size} center={center}>
      {budgets.map(({ colour, dailyBudgetMin, usedMin }, index) => {
        const precedingMin = sumBudgetMin(budgets.slice(0, index));
        const startFraction = precedingMin * fractionPerMinute + (index + 0.5) * GAP_FRACTION;
        const arc = { radius: 45, strokeWidth: 10, startFraction, color: getPriorityColor(colour) };
        return (
          <Fragment key={index}>
            <RingArc
              {...arc}
              lengthFraction={dailyBudgetMin * fractionPerMinute}
              opacity={TINT_OPACITY.strong}
            />
            <RingArc
              {...arc}
              lengthFraction={Math.min(usedMin, dailyBudgetMin) * fractionPerMinute}
            />
          </Fragment>
        );
      })}
    </RingCanvas>
  );
}
