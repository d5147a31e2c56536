import { isOpenOrder, type Order } from '@huacal/contract';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { Composer } from '../../components/chat/Composer';
import { MessageList } from '../../components/chat/MessageList';
import {
  Banner,
  CodeTicket,
  EmptyState,
  GlassHeader,
  QueryView,
  Screen,
} from '../../components/shared';
import { useThread } from '../../hooks/orders/useChat';
import { useMe } from '../../hooks/account/useMe';
import { useOrder } from '../../hooks/orders/useOrders';
import type { ScreenProps } from '../../navigation/routes';

const othersOn = (order: Order): string =>
  (['customer', 'driver', 'store'] as const)
    .flatMap(role => (order.roles.includes(role) ? [] : (order[role]?.name ?? [])))
    .join(' · ');

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation('chat');
  const { orderId } = route.params;
  const { query, entries } = useThread(orderId, useMe().id);
  const hasLeft = query.data === null;
  const { data: order } = useOrder(orderId);
  const isClosed = order !== undefined && !isOpenOrder(order);
  const hasEntries = entries.length > 0;

  function footer() {
    if (hasLeft) {
      return hasEntries && <Banner tone="neutral" icon={Lock} message={t('lost.title')} />;
    }
    if (isClosed) {
      return <Banner tone="neutral" icon={Lock} message={t('readOnly')} />;
    }
    return order && <Composer order={order} />;
  }

  const nothingToRead = () =>
    hasLeft ? (
      <EmptyState
        icon={MessageCircleOff}
        tone="neutral"
        title={t('lost.title')}
        message={t('lost.message')}
      />
    ) : (
      <EmptyState
        icon={MessagesSquare}
        tone={isClosed ? 'neutral' : 'brand'}
        title={t(isClosed ? 'empty.closed' : 'empty.title')}
        message={isClosed ? undefined : t('empty.message')}
      />
    );

  return (
    <Screen
      scroll={!hasEntries}
      header={
        <GlassHeader
          title={t('title')}
          subtitle={order && othersOn(order)}
          trailing={order && <CodeTicket code={order.code} />}
        />
      }
      footer={footer()}
    >
      {hasEntries ? (
        <MessageList entries={entries} />
      ) : (
        <QueryView query={query} skeleton={<ChatSkeleton />}>
          {nothingToRead}
        </QueryView>
      )}
    </Screen>
  );
}
