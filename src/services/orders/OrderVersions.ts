import { isActiveOrder, type Order } from '@huacal/contract';

interface Known {
  version: number;
  /** Null for an order that left the person's hands after this version. */
  order: Order | null;
  heardAt: number;
}

export const newestFirst = (one: Order, other: Order): number =>
  Date.parse(other.createdAt) - Date.parse(one.createdAt) || (one.id < other.id ? 1 : -1);

/** Events and answers overtake each other on a weak signal. This keeps the newest word on each order. */
export class OrderVersions {
  private readonly known = new Map<string, Known>();
  private newsCount = 0;

  /** Take it before asking for the open orders, and pass it to `settleOpen` with the answer. */
  get moment(): number {
    return this.newsCount;
  }

  newest(orderId: string): Order | undefined {
    return this.known.get(orderId)?.order ?? undefined;
  }

  /** False when something newer is already known. */
  learn(order: Order): boolean {
    const known = this.known.get(order.id);
    if (known?.order && known.version === order.version) {
      // Names and the ETA change without a new version.
      known.order = order;
      return true;
    }
    return this.advance(order.id, order.version, order);
  }

  /** False when something newer is already known. */
  lose(orderId: string, version: number): boolean {
    const known = this.known.get(orderId);
    if (known?.version === version) {
      known.order = null;
      return true;
    }
    return this.advance(orderId, version, null);
  }

  /** The open orders, from an answer and whatever was heard while it travelled. */
  settleOpen(answer: Order[], askedAt: number): Order[] {
    answer.forEach(order => this.learn(order));
    const listed = new Set(answer.map(order => order.id));
    const open: Order[] = [];
    this.known.forEach(({ order, heardAt }) => {
      if (!order || !isActiveOrder(order)) {
        return;
      }
      if (listed.has(order.id) || heardAt > askedAt) {
        open.push(order);
      } else {
        this.lose(order.id, order.version);
      }
    });
    return open.sort(newestFirst);
  }

  clear(): void {
    this.known.clear();
  }

  private advance(orderId: string, version: number, order: Order | null): boolean {
    const isNews = version > (this.known.get(orderId)?.version ?? 0);
    if (isNews) {
      this.known.set(orderId, { version, order, heardAt: ++this.newsCount });
    }
    return isNews;
  }
}
