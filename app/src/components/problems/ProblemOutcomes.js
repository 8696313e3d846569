import { useOwnProblems } from '../../hooks/problems/useProblems';
import ProblemCard from './ProblemCard';

/** A card for each problem that the signed-in user reported on the order. */
export default function ProblemOutcomes({ orderId, timeZone }) {
  const { data: problems = [] } = useOwnProblems(orderId);
  return problems.map((problem) => <ProblemCard key={problem.id} problem={problem} timeZone={timeZone} />);
}
