import { formatPesos, type Order, type OrderProblem, type Role } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { getShortfallCents } from '../../services/orders/paymentSummary';
import { AppText } from '../shared';
import { ProblemCard } from './ProblemCard';

interface OrderProblemsProps {
  order: Order;
  role: Role;
}

/** The problems that concern the reader, each with its state and the operator's answer. */
export function OrderProblems({ order, role }: OrderProblemsProps) {
  return order.problems.map(problem => (
    <ProblemCard key={problem.id} problem={problem}>
      {problem.kind === 'cash_short' && <Shortfall order={order} role={role} problem={problem} />}
    </ProblemCard>
  ));
}

function Shortfall({ order, role, problem }: OrderProblemsProps & { problem: OrderProblem }) {
  const { t } = useTranslation('problem');
  const shortfallCents = getShortfallCents(order);
  if (shortfallCents === 0) {
    return null;
  }
  const allowedCents = order.shortfallAllowedCents;
  const uncoveredCents = shortfallCents - allowedCents;
  const amounts = {
    missing: formatPesos(shortfallCents),
    paid: formatPesos(order.totalCents - shortfallCents),
    total: formatPesos(order.totalCents),
    subtotal: formatPesos(order.subtotalCents),
    allowed: formatPesos(allowedCents),
    uncovered: formatPesos(uncoveredCents),
  };
  const sentences = [
    t(`shortfall.missing.${role}`, amounts),
    allowedCents > 0 && t(`shortfall.allowed.${role}`, amounts),
    uncoveredCents > 0 &&
      t(`shortfall.${problem.settledAt ? 'denied' : 'pending'}.${role}`, amounts),
  ];
  return <AppText variant="caption">{sentences.filter(Boolean).join(' ')}</AppText>;
}
