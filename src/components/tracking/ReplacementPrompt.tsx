import {
  formatLine,
  formatPesos,
  getLineTotal,
  type Order,
  type OrderItem,
  type Proposal,
} from '@huacal/contract';
import Replace from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { useMinutesLeft } from '../../hooks/shared/useMinutesLeft';
import { isLastLine } from '../../services/orders/amendments';
import { Banner, Button, Row } from '../shared';

/** Asks the customer about the first of the order's pending proposals. */
export function ReplacementPrompt({ order }: { order: Order }) {
  const item = order.items.find(each => each.proposal?.status === 'pending');
  if (!item?.proposal?.deadlineAt) {
    return null;
  }
  const { id, deadlineAt } = item.proposal;
  return (
    <ProposalQuestion
      key={id}
      order={order}
      item={item}
      proposal={item.proposal}
      deadlineAt={deadlineAt}
    />
  );
}

interface ProposalQuestionProps {
  order: Order;
  item: OrderItem;
  proposal: Proposal;
  deadlineAt: string;
}

function ProposalQuestion({ order, item, proposal, deadlineAt }: ProposalQuestionProps) {
  const { t } = useTranslation('amend');
  const minutes = Math.max(1, useMinutesLeft(deadlineAt));
  const answer = useOrderStep('answerReplacement', order.id);
  const details = [proposal.sectionName, ...proposal.options.map(option => option.name)];
  const offer = t('proposal.offer', {
    line: `${formatLine(proposal)} (${details.join(', ')})`,
    amount: formatPesos(getLineTotal(proposal)),
  });
  const deadline = t(isLastLine(order, item) ? 'proposal.deadlineLast' : 'proposal.deadline', {
    minutes,
  });

  return (
    <>
      <Banner
        icon={Replace}
        title={t('proposal.title', { name: item.nameSnapshot })}
        message={`${offer} ${deadline}`}
      />
      <Row>
        {[false, true].map(accept => (
          <Button
            key={String(accept)}
            variant={accept ? 'main' : 'quiet'}
            label={t(accept ? 'proposal.accept' : 'proposal.decline')}
            {...answer.button}
            onPress={() => answer.take({ proposalId: proposal.id, accept })}
            style={styles.half}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
